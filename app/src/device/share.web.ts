import type * as Native from "./share";

export const shareText: typeof Native.shareText = async (message) => {
  if (typeof navigator.share === "function") {
    try {
      await navigator.share({ text: message });
      return "shared";
    } catch (error) {
      if (!(error instanceof DOMException)) throw error;
      if (error.name === "AbortError") return "dismissed";
      // Some browsers offer sharing and then refuse it. The clipboard still serves there.
    }
  }
  await navigator.clipboard.writeText(message);
  return "copied";
};
