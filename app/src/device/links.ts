import { readLink, type Link } from "@athlete-monitor/domain/links";
import { Linking } from "react-native";
import { inviteLinks, openLink, signInLinks } from "./openedLinks";

let launchUrl: string | null = null;

const open = (url: string) => {
  const link = readLink(url);
  // The system sends this app only its own scheme, so a web address here is not meant for it.
  if (link && /^athletemonitor:/i.test(url)) openLink(link);
};

Linking.addEventListener("url", ({ url }) => open(url));

const withLaunchLink =
  <Listener>(subscribe: (listener: Listener) => () => void) =>
  (listener: Listener): (() => void) => {
    // The system gives the launch link to everyone who asks, but it is to be opened only once.
    void Linking.getInitialURL().then((url) => {
      if (!url || url === launchUrl) return;
      launchUrl = url;
      open(url);
    });
    return subscribe(listener);
  };

export const onSignInLink = withLaunchLink(signInLinks.subscribe);
export const onInviteLink = withLaunchLink(inviteLinks.subscribe);

/** Takes an invite that is done with out of a browser's address bar. */
export const forgetInviteAddress: () => void = () => undefined;

/** The link that hands another from a browser to the phone app. This is the phone app. */
export const linkToPhoneApp: (link: Omit<Link, "serverUrl">) => string | null = () => null;
