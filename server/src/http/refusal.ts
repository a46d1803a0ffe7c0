import { ERROR_STATUS, type ErrorCode } from "@athlete-monitor/domain/api/errors";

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
};

/** A request that the API turns down. Thrown anywhere, it becomes the answer. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string = USUAL_MESSAGES[code] ?? code,
    readonly field?: string,
  ) {
    super(message);
    this.statusCode = ERROR_STATUS[code];
  }
}

export const invalidField = (field: string, problem: string): Refusal =>
  new Refusal("invalid_request", `${field}: ${problem}`, field);
