import { atom } from "jotai";

/** The receipt for a hand-over, which outlives the screens that a new role replaces. */
export const handOverAtom = atom<{ byUserId: string; teamId: string; heirName: string } | null>(
  null,
);
