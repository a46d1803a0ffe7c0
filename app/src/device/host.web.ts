import type * as Native from "./host";

const DEFAULT_FONT_SIZE = 16;

export const servedFrom: typeof Native.servedFrom = location.origin;

// react-native-web sets sizes in pixels, which ignore the reader's choice of text size.
export const textScale: typeof Native.textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
