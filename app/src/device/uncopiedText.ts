import { atom } from "jotai";

/** What the clipboard has refused to take, until the user has had the chance to copy it by hand. */
export const uncopiedTextAtom = atom<string | null>(null);
