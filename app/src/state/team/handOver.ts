import { atom } from "jotai";

/** Confirms a hand-over. It is kept here because the new role replaces the screen that made it. */
export const handOverAtom = atom<{ byUserId: string; teamId: string; heirName: string } | null>(
  null,
);
