import { atom, type Atom } from "jotai";

/** Whether the app is in a browser's tab on an iPhone, where only its user can install it. */
export const needsHomeScreen: boolean = false;

/** False in a browser that has no notifications at all, and so no setting for them. */
export const canNotify: boolean = true;

/** Opens the browser's own install prompt. Null unless one is on offer. */
export const installPromptAtom: Atom<{ show: () => Promise<unknown> } | null> = atom(null);
