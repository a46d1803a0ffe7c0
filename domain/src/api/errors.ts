import * as z from "zod";

/** Every refusal's code and HTTP status. The app words each code in the user's language. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_code: 400,
  invite_too_old: 400,
  invalid_link: 400,
  wrong_password: 400,
  name_mismatch: 400,
  reminder_after_cut_off: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  forbidden: 403,
  data_deleted: 403,
  new_teams_off: 403,
  invite_required: 403,
  group_gone: 403,
  not_found: 404,
  email_taken: 409,
  already_in_team: 409,
  owner_must_delete_team: 409,
  magic_links_off: 409,
  card_changed: 409,
  rating_changed: 409,
  session_answered: 409,
  name_changed: 409,
  heir_not_staff: 409,
  no_code_for_account: 409,
  email_held: 409,
  group_name_taken: 409,
  too_large: 413,
  edit_window_closed: 422,
  session_in_future: 422,
  import_unclear: 422,
  rate_limited: 429,
  too_many_attempts: 429,
  insight_limit: 429,
  reminded_recently: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorAnswer = z.object({
  error: z.object({
    // Not an enum: a phone must understand a newer server's refusals.
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
    /** With `too_many_attempts`: whether `links`, `passwords` or other `tries` ran out, and for how long. */
    wait: z.object({ reason: z.string(), minutes: z.number() }).optional(),
  }),
});
