import type { Link } from "@athlete-monitor/domain/links";
import { createMailbox } from "./mailbox";

export interface SignInLink extends Pick<Link, "serverUrl"> {
  token: string;
}

export interface InviteLink extends Pick<Link, "serverUrl"> {
  code: string;
  /** It is in the address from which an iPhone starts the installed app, at every launch. */
  isStartAddress?: boolean;
}

export const signInLinks = createMailbox<SignInLink>();
export const inviteLinks = createMailbox<InviteLink>();

/** For a link that was tapped, scanned or pasted. */
export const openLink = ({ kind, secret, serverUrl }: Link): void =>
  kind === "invite"
    ? inviteLinks.post({ code: secret, serverUrl })
    : signInLinks.post({ token: secret, serverUrl });
