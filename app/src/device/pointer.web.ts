import type * as Native from "./pointer";

export const hasFinePointer: typeof Native.hasFinePointer = () =>
  matchMedia("(pointer: fine)").matches;
