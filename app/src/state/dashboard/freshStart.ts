import { atom } from "jotai";

/** Counts how often the dashboard was asked to start afresh: today, unfiltered and at its top. */
export const freshStartsAtom = atom(0);
