import { AppState, Platform } from "react-native";
import FileSystem from "react-native-fs";
import Share from "react-native-share";
import { v4 as uuid } from "uuid";
import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { requireCsv, watchTransfer } from "./downloadAnswer";

interface Download {
  url: string;
  accessToken: string;
  fileName: string;
}

const DOWNLOADS = `${FileSystem.CachesDirectoryPath}/downloads`;
const PROGRESS_MS = 1_000;

const remove = async (folder: string) => {
  if (await FileSystem.exists(folder)) await FileSystem.unlink(folder);
};

/** For launch: the app may have been killed while a share sheet was open. */
export const removeLeftoverDownloads = () => remove(DOWNLOADS);

const removeAfterReturn = (folder: string) => {
  const removeSoon = () => setTimeout(() => void remove(folder), MINUTE_MS);
  if (AppState.currentState === "active") {
    removeSoon();
    return;
  }
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    subscription.remove();
    removeSoon();
  });
};

const download = async ({ url, accessToken }: Download, path: string) => {
  let headers: [string, string][] = [];
  const { statusCode } = await watchTransfer((onProgress) => {
    const { jobId, promise } = FileSystem.downloadFile({
      fromUrl: url,
      toFile: path,
      headers: { Authorization: `Bearer ${accessToken}` },
      begin: (answer) => (headers = Object.entries(answer.headers)),
      progress: onProgress,
      progressInterval: PROGRESS_MS,
    });
    return { promise, stop: () => FileSystem.stopDownload(jobId) };
  });
  requireCsv(statusCode, (wanted) => headers.find(([name]) => name.toLowerCase() === wanted)?.[1]);
};

/** Fetches a CSV file and hands it to the user. No copy stays with the app. */
export const saveDownload = async (request: Download): Promise<void> => {
  const folder = `${DOWNLOADS}/${uuid()}`;
  // The path becomes a file: URL, in which a team's name could otherwise mean something else.
  const path = `${folder}/${request.fileName.replace(/[^\w.-]+/g, "-")}`;
  let isStillNeeded = false;
  await FileSystem.mkdir(folder);
  try {
    await download(request, path);
    const shared = { url: `file://${path}`, type: "text/csv", failOnCancel: false };
    const { success } = await Share.open(shared);
    // Android answers as soon as an app is chosen, which is before that app has read the file.
    isStillNeeded = success && Platform.OS === "android";
  } finally {
    if (isStillNeeded) removeAfterReturn(folder);
    else await remove(folder);
  }
};
