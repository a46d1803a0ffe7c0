import type * as Native from "./share";

export const copyText: typeof Native.copyText = async (message) => {
  await navigator.clipboard.writeText(message);
  return "copied";
};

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
  return copyText(message);
};
