export class DownloadError extends Error {
  /** The answer's HTTP status. It is 200 when something other than a CSV file came. */
  readonly status: number;

  constructor(status: number, contentType: string | null) {
    super(`Expected a CSV file, but the answer was ${status} ${contentType ?? "without a type"}`);
    this.status = status;
  }
}

/** A Wi-Fi login page answers 200 too, and must not be saved as the team's records. */
export const requireCsv = (status: number, contentType: string | null) => {
  if (status !== 200 || !/^text\/csv\b/i.test(contentType ?? "")) {
    throw new DownloadError(status, contentType);
  }
};
