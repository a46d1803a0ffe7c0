import { useEffect, useState } from "react";

/** False from the very frame that brings a new `shape`, until it has stayed for `waitMs`. */
export const useIsSettled = (shape: string, waitMs: number): boolean => {
  const [settled, setSettled] = useState<string>();
  if (settled !== undefined && settled !== shape) setSettled(undefined);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(shape), waitMs);
    return () => clearTimeout(timer);
  }, [shape, waitMs]);
  return settled === shape;
};
