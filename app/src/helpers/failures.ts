/** No answer in this API's own JSON: no network, a timeout, a captive portal or a proxy's page. */
export class Unreachable extends Error {
  constructor(cause?: unknown) {
    super("The server could not be reached", { cause });
  }
}

/** The server itself answered, in a way that this release cannot read. Only an update helps. */
export class NotUnderstood extends Error {
  constructor(cause: unknown) {
    super("The server's answer could not be understood", { cause });
  }
}

/** Which limit was reached, and for how long it holds. */
interface Wait {
  reason: string;
  minutes: number;
}

/** The server itself said no. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;
  readonly wait: Wait | undefined;

  constructor(
    status: number,
    error: { code: string; message: string; field?: string; wait?: Wait },
  ) {
    super(error.message);
    this.status = status;
    this.code = error.code;
    this.field = error.field;
    this.wait = error.wait;
  }
}

/** The sign-in that a call belonged to has ended. */
export class SignedOut extends Error {
  constructor() {
    super("The sign-in has ended");
  }
}

/** A newer release has stored this, as in another tab after an update. This one must leave it be. */
export class NewerFormat extends Error {
  constructor() {
    super("A newer release has stored this");
  }
}

export class DiskFailure extends Error {
  constructor(cause: unknown) {
    super("The device's storage failed", { cause });
  }
}

/** The browser lets this site store nothing, which no free space would change. */
export class StorageBlocked extends DiskFailure {}

export const isRefusedAs = (error: unknown, ...codes: string[]): boolean =>
  error instanceof Refusal && codes.includes(error.code);

/** Whether the same call could succeed later, so that no write or sign-in is given up over it. */
export const isTransient = (error: unknown): boolean =>
  error instanceof Unreachable ||
  error instanceof NotUnderstood ||
  (error instanceof Refusal && (error.status >= 500 || [408, 429].includes(error.status)));

/** The thing is gone, or no longer this user's to see, so an earlier copy must not be shown. */
export const isForbidden = (error: unknown): boolean =>
  error instanceof Refusal && error.status === 403;
