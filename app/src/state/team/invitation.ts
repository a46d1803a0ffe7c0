import { atom } from "jotai";
import { serverAddressField } from "../../api/serverAddress";
import { servedFrom } from "../../device/host";
import { forgetInviteAddress, onInviteLink } from "../../device/links";
import type { InviteLink } from "../../device/openedLinks";
import { preferences } from "../preferences";
import { signedInAtom } from "../account/signedIn";
import { inBackground, store } from "../store";

export interface Invitation {
  code: string;
  /** Null where the link names no server that may be used. */
  serverUrl: string | null;
  /** Set while it waits for someone who has an account to sign in: the address they had typed. */
  signInAs?: string;
  /** The server has admitted someone by it, whose screens are about to open. */
  isAccepted?: boolean;
}

/** The invite that was opened last, until it is used or put away. Never stored. */
export const invitationAtom = atom<Invitation | null>(null);

export const changeInvitation = (change: Partial<Invitation>): void =>
  store.set(invitationAtom, (current) => current && { ...current, ...change });

export const closeInvitation = (): void => {
  forgetInviteAddress();
  store.set(invitationAtom, null);
};

/** A page for someone who can join by it, and a dialog for someone who cannot. */
export const invitationViewAtom = atom((get) => {
  const invitation = get(invitationAtom);
  const signedIn = get(signedInAtom);
  if (!invitation) return null;
  if (!invitation.serverUrl) return "dialog";
  if (!signedIn) return invitation.signInAs === undefined ? "page" : null;
  if (signedIn.serverUrl !== invitation.serverUrl) return "dialog";
  return signedIn.me.role ? "dialog" : "page";
});

const open = ({ code, serverUrl }: InviteLink) =>
  store.set(invitationAtom, {
    code,
    serverUrl: serverAddressField.safeParse(servedFrom ?? serverUrl).data ?? null,
  });

/** An iPhone starts the installed app from its invite at every launch. Only the first counts. */
const openAtFirstStart = async (link: InviteLink) => {
  const hasSignedIn = (await preferences.load()).serverUrl !== "";
  if (hasSignedIn) forgetInviteAddress();
  else open(link);
};

/** Call before the first screen is drawn, so that it is the invite's. */
export const followInviteLinks = (): (() => void) =>
  onInviteLink((link) => (link.isStartAddress ? inBackground(openAtFirstStart(link)) : open(link)));
