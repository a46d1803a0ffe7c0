import { Linking } from "react-native";
import { createMailbox } from "./mailbox";

export interface SignInLink {
  token: string;
  /** As the link states it. Anyone can make a link, so check it like a typed address. */
  serverUrl: string | null;
}

// Only well-formed escapes of ASCII, as React Native's URLSearchParams throws on a broken one.
const SIGN_IN_LINK = /^athletemonitor:\/\/sign-in\/?\?((?:[^%#]|%[0-7][0-9a-f])*)(?:#|$)/i;

const links = createMailbox<SignInLink>();
let launchUrl: string | null = null;

const open = (url: string) => {
  const query = new URLSearchParams(SIGN_IN_LINK.exec(url)?.[1] ?? "");
  const token = query.get("token");
  if (token) links.post({ token, serverUrl: query.get("server") || null });
};

Linking.addEventListener("url", ({ url }) => open(url));

export const onSignInLink = (listener: (link: SignInLink) => void): (() => void) => {
  // The system repeats the launch link to everyone who asks, but its token works only once.
  void Linking.getInitialURL().then((url) => {
    if (!url || url === launchUrl) return;
    launchUrl = url;
    open(url);
  });
  return links.subscribe(listener);
};

/** The link that hands a sign-in from a browser to the phone app. This is the phone app. */
export const phoneAppLink: (token: string) => string | null = () => null;
