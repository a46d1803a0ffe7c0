import { ERROR_STATUS } from "@athlete-monitor/domain/api/errors";
import { SERVER_TIME_HEADER } from "@athlete-monitor/domain/api/fields";
import { Refusal, Unreachable } from "../helpers/failures";

/** A large file may take as long as it needs, but not this long between two of its parts. */
const STALL_MS = 10_000;
const REFUSALS = ["forbidden", "rate_limited", "server_error"] as const;

/** A Wi-Fi login page answers 200 too, and must not be saved as the team's records. */
export const requireCsv = (status: number, header: (name: string) => string | null | undefined) => {
  const contentType = header("content-type") ?? "untyped";
  if (status === 200 && /^text\/csv\b/i.test(contentType)) return;
  const message = `Expected a CSV file, but the answer was ${status} ${contentType}`;
  const code = REFUSALS.find((known) => ERROR_STATUS[known] === status);
  // Android gives no headers with a failure, and a 500 is a server's problem whoever sent it.
  if (code && (header(SERVER_TIME_HEADER) || code === "server_error")) {
    throw new Refusal(status, { code, message });
  }
  throw new Unreachable(message);
};

interface Transfer<Result> {
  promise: Promise<Result>;
  stop: () => void;
}

/** Rejects with `Unreachable` when a transfer breaks off, or makes no progress for too long. */
export const watchTransfer = <Result>(start: (onProgress: () => void) => Transfer<Result>) =>
  new Promise<Result>((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const onProgress = () => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        // Not left to the transfer: on iOS, one that could be resumed never settles.
        reject(new Unreachable("The download stalled"));
        stop();
      }, STALL_MS);
    };
    onProgress();
    const { promise, stop } = start(onProgress);
    void promise
      .then(resolve, (cause: unknown) => reject(new Unreachable(cause)))
      .finally(() => clearTimeout(timer));
  });
