/** A Wi-Fi login page answers 200 too, and must not be saved as the team's records. */
export const requireCsv = (status: number, contentType: string | null) => {
  if (status !== 200 || !/^text\/csv\b/i.test(contentType ?? "")) {
    throw new Error(
      `Expected a CSV file, but the answer was ${status} ${contentType ?? "untyped"}`,
    );
  }
};
