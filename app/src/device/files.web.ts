import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { requireCsv, watchTransfer } from "./downloadAnswer";
import type * as Native from "./files";

const download = (url: string, accessToken: string) =>
  watchTransfer((onProgress) => {
    const stopping = new AbortController();
    const receive = async () => {
      const { status, headers, body } = await fetch(url, {
        headers: { Authorization: `Bearer ${accessToken}` },
        cache: "no-store",
        redirect: "manual",
        signal: stopping.signal,
      });
      const parts: BlobPart[] = [];
      const write = (part: BlobPart) => {
        parts.push(part);
        onProgress();
      };
      await body?.pipeTo(new WritableStream({ write }));
      return { status, headers, parts };
    };
    return { promise: receive(), stop: () => stopping.abort() };
  });

export const saveDownload: typeof Native.saveDownload = async ({ url, accessToken, fileName }) => {
  const { status, headers, parts } = await download(url, accessToken);
  requireCsv(status, (name) => headers.get(name));

  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts, { type: "text/csv" }));
  link.download = fileName;
  link.click();
  // Safari reads the address only after the user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
};
