import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { requireCsv } from "./downloadAnswer";
import type * as Native from "./files";

export const saveDownload: typeof Native.saveDownload = async ({ url, accessToken, fileName }) => {
  const headers = { Authorization: `Bearer ${accessToken}` };
  const response = await fetch(url, { headers, cache: "no-store" });
  requireCsv(response.status, response.headers.get("content-type"));

  const link = document.createElement("a");
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  // Safari reads the address only after the user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
};
