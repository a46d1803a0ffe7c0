import type { SignIn } from "@athlete-monitor/domain/api/accounts";
import type { InjectOptions } from "fastify";

export const PASSWORD = "a long test password";

export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

export interface Answer {
  status: number;
  headers: Record<string, unknown>;
  text: string;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read answers freely
  body: any;
}

export type Inject = (
  method: Method,
  url: string,
  options?: {
    token?: string;
    body?: unknown;
    raw?: string | Buffer;
    headers?: InjectOptions["headers"];
  },
) => Promise<Answer>;

/** A signed-in user who, like the app, gets new tokens after a 401. */
export class Person {
  readonly password = PASSWORD;
  readonly id: string;
  readonly email: string;
  readonly displayName: string;
  accessToken: string;
  refreshToken: string;
  readonly #inject: Inject;

  constructor(inject: Inject, { user, accessToken, refreshToken }: SignIn) {
    this.#inject = inject;
    this.id = user.id;
    this.email = user.email;
    this.displayName = user.displayName;
    this.accessToken = accessToken;
    this.refreshToken = refreshToken;
  }

  async call(method: Method, url: string, body?: unknown): Promise<Answer> {
    const send = () => this.#inject(method, url, { token: this.accessToken, body });
    const answer = await send();
    if (answer.status !== 401) return answer;
    const renewed = await this.#inject("POST", "/auth/refresh", {
      body: { refreshToken: this.refreshToken },
    });
    if (renewed.status !== 200) return answer;
    this.accessToken = renewed.body.accessToken;
    this.refreshToken = renewed.body.refreshToken;
    return send();
  }

  /** The body of a call that must succeed. */
  async ok(method: Method, url: string, body?: unknown): Promise<Answer["body"]> {
    const answer = await this.call(method, url, body);
    if (answer.status !== 200) throw new Error(`${method} ${url}: ${answer.status} ${answer.text}`);
    return answer.body;
  }
}
