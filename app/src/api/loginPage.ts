import { SERVER_TIME_HEADER } from "@athlete-monitor/domain/api/fields";

/** 511 is a captive portal's own status. */
const LOGIN_STATUSES = [401, 403, 511];

/** Whether something in front of the server has answered a call by asking for a login of its own. */
export const asksForLogin = ({ type, ok, status, headers }: Response): boolean =>
  !headers.get(SERVER_TIME_HEADER) &&
  (type === "opaqueredirect" ||
    LOGIN_STATUSES.includes(status) ||
    (ok && /^text\/html\b/i.test(headers.get("content-type") ?? "")));
