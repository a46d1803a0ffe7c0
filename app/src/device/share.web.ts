import { getDefaultStore } from "jotai";
import { withoutIsolates } from "../helpers/direction";
import type * as Native from "./share";
import { uncopiedTextAtom } from "./uncopiedText";

export const copyText: typeof Native.copyText = async (message) => {
  const text = withoutIsolates(message);
  try {
    await navigator.clipboard.writeText(text);
    return "copied";
  } catch {
    // Whether the clipboard is forbidden or missing, the user can do the same about it.
    getDefaultStore().set(uncopiedTextAtom, text);
    return "refused";
  }
};

export const shareText: typeof Native.shareText = async (message) => {
  if (typeof navigator.share === "function") {
    try {
      await navigator.share({ text: withoutIsolates(message) });
      return "shared";
    } catch (error) {
      if (!(error instanceof DOMException)) throw error;
      if (error.name === "AbortError") return "dismissed";
      // Some browsers offer sharing and then refuse it. The clipboard still serves there.
    }
  }
  return copyText(message);
};
