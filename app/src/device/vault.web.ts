import { asyncStorage } from "./asyncStorage";
import type * as Native from "./vault";

const KEY = "tokens";

/** A browser has no keychain. The page's content security policy is what guards these. */
export const vault: typeof Native.vault = {
  read: () => asyncStorage.read(KEY),
  write: (text) => asyncStorage.write(KEY, text),
  clear: () => asyncStorage.remove([KEY]),
};
