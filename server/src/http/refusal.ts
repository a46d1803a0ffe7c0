import { ERROR_STATUS, type ErrorCode } from "@athlete-monitor/domain/api/errors";
import { MINUTE_MS } from "@athlete-monitor/domain/calendar";

const USUAL_MESSAGES: Partial<Record<ErrorCode, string>> = {
  unauthorized: "Sign in to continue",
  // One wording for another athlete's, another team's and unknown records, so that none shows.
  forbidden: "You do not have access to this",
  data_deleted: "This was saved before the request to delete your data",
  already_in_team: "You are already in a team",
  new_teams_off: "This server takes no new teams",
  invite_required: "Signing up on this server needs an invite code",
  unavailable: "The database is not answering. Try again later",
  invalid_code: "Code not valid",
  invite_too_old: "This code is from before you left the team. Ask for a new one",
  // One wording for both causes, so that staff learn nothing of an athlete's other teams.
  no_code_for_account: "No code can open an account that has been staff or has records elsewhere",
};

const LIMIT_MESSAGES = {
  links: "Too many links. Use the last one, or try again in",
  passwords: "Too many wrong passwords. Use a link or a sign-in code, or try again in",
  tries: "Too many tries. Try again in",
};

export type LimitReason = keyof typeof LIMIT_MESSAGES;

/** A request that the API turns down. Thrown anywhere, it becomes the answer. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string = USUAL_MESSAGES[code] ?? code,
    readonly field?: string,
    readonly wait?: { reason: LimitReason; minutes: number },
  ) {
    super(message);
    this.statusCode = ERROR_STATUS[code];
  }
}

export const invalidField = (field: string, problem: string): Refusal =>
  new Refusal("invalid_request", `${field}: ${problem}`, field);

export const tooManyAttempts = (reason: LimitReason, waitMs: number): Refusal => {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const message = `${LIMIT_MESSAGES[reason]} ${minutes} min`;
  return new Refusal("too_many_attempts", message, undefined, { reason, minutes });
};
