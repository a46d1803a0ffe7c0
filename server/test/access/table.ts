import { readdirSync } from "node:fs";
import type { Method } from "../support/person";
import type { Scene } from "./scene";

/** `stranger` has no token. `athlete` is the one whose records the scene's ids name. */
export type Who = "stranger" | keyof Scene["people"];

export const STAFF: Who[] = ["owner", "staff"];
/** For routes that name no record, and so serve each caller's own team. */
export const ANY_STAFF: Who[] = [...STAFF, "otherCoach"];
export const ATHLETES: Who[] = ["athlete", "teammate"];
export const MEMBERS: Who[] = [...ANY_STAFF, ...ATHLETES];
export const SIGNED_IN: Who[] = [...MEMBERS, "removed", "teamless"];
export const EVERYONE: Who[] = [...SIGNED_IN, "stranger"];

export interface Call {
  /** The default is the route's own path. */
  url?: string;
  body?: object;
}

export interface Row {
  /** As registered, such as "PUT /wellness/:date". */
  route: `${Method} /${string}`;
  /** Everyone else must be refused: a stranger with 401, the others with 403. */
  allowed: Who[];
  /** A well-formed call. */
  request?: (scene: Scene, who: Who) => Call | Promise<Call>;
  /** What an allowed caller gets, when that is not 200. */
  status?: number | ((who: Who) => number | number[]);
}

/** The `rows` export of every file in rows/. */
export const loadRows = async (): Promise<Row[]> => {
  const folder = new URL("rows/", import.meta.url);
  const files = readdirSync(folder).map((name) => import(new URL(name, folder).href));
  return (await Promise.all(files)).flatMap((file) => file.rows);
};

export const prepareCall = async ({ route, request }: Row, scene: Scene, who: Who) => {
  const [method, path] = route.split(" ") as [Method, string];
  const { url = path, body } = (await request?.(scene, who)) ?? {};
  return {
    method,
    url,
    body,
    token: who === "stranger" ? undefined : scene.people[who].accessToken,
  };
};
