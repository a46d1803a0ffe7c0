import { AppState, Platform } from "react-native";
import FileSystem from "react-native-fs";
import Share from "react-native-share";
import { saveDownload } from "../../../src/device/files";
import { shareText } from "../../../src/device/share";
import { Refusal, Unreachable } from "../../../src/helpers/failures";

const REQUEST = {
  url: "https://club.example/export.csv",
  accessToken: "t",
  fileName: "U18/#1.csv",
};

const serverAnswers = (statusCode, contentType) =>
  FileSystem.downloadFile.mockImplementation(({ begin }) => {
    begin({ headers: { "Content-Type": contentType } });
    return { promise: Promise.resolve({ statusCode }) };
  });

const folderMade = () => FileSystem.mkdir.mock.calls[0][0];

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  Platform.OS = "ios";
  serverAnswers(200, "text/csv; charset=utf-8");
});

test("a download is shared and then removed", async () => {
  await saveDownload(REQUEST);
  expect(FileSystem.downloadFile.mock.calls[0][0].headers).toEqual({ Authorization: "Bearer t" });
  expect(Share.open.mock.calls[0][0].url).toBe(`file://${folderMade()}/U18-1.csv`);
  expect(FileSystem.unlink).toHaveBeenCalledWith(folderMade());
});

test("on Android the file stays until the user is back from the chosen app", async () => {
  Platform.OS = "android";
  AppState.currentState = "background";
  await saveDownload(REQUEST);
  await jest.runAllTimersAsync();
  expect(FileSystem.unlink).not.toHaveBeenCalled();

  AppState.addEventListener.mock.calls[0][1]("active");
  await jest.runAllTimersAsync();
  expect(FileSystem.unlink).toHaveBeenCalledWith(folderMade());
});

test.each([
  [401, "application/json", Unreachable],
  [500, "application/json", Refusal],
  [200, "text/html", Unreachable],
])("an answer of %i %s is neither shared nor kept", async (status, contentType, kind) => {
  serverAnswers(status, contentType);
  await expect(saveDownload(REQUEST)).rejects.toThrow(kind);
  expect(Share.open).not.toHaveBeenCalled();
  expect(FileSystem.unlink).toHaveBeenCalledWith(folderMade());
});

test("a download may be slow, but one that stalls is stopped and removed", async () => {
  FileSystem.downloadFile.mockReturnValue({ jobId: 7, promise: new Promise(() => {}) });
  const outcome = saveDownload(REQUEST).catch((error) => error);
  for (let part = 0; part < 3; part += 1) {
    await jest.advanceTimersByTimeAsync(9_000);
    FileSystem.downloadFile.mock.calls[0][0].progress();
  }
  expect(FileSystem.stopDownload).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toBeInstanceOf(Unreachable);
  expect(FileSystem.stopDownload).toHaveBeenCalledWith(7);
  expect(FileSystem.unlink).toHaveBeenCalledWith(folderMade());
});

test("a download that breaks off is a failure that the app has words for", async () => {
  FileSystem.downloadFile.mockImplementation(() => ({ promise: Promise.reject(new Error("EOF")) }));
  await expect(saveDownload(REQUEST)).rejects.toThrow(Unreachable);
});

test("closing the share sheet is no error", async () => {
  expect(await shareText("Code ABC234")).toBe("shared");
  Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });
  expect(await shareText("Code ABC234")).toBe("dismissed");
});
