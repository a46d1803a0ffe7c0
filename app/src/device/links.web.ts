import { phoneAppLink, readLink } from "@athlete-monitor/domain/links";
import { isOnIphoneHomeScreen } from "./iphone.web";
import type * as Native from "./links";
import { inviteLinks, openLink, signInLinks } from "./openedLinks";

const clearFragment = () =>
  history.replaceState(history.state, "", location.pathname + location.search);

const readAddressBar = () => {
  const link = readLink(location.href);
  if (!link) return;
  // An invite stays there, for a reload, for "Open in Safari" and for Add to Home Screen.
  if (link.kind === "signIn") clearFragment();
  if (link.kind === "invite" && isOnIphoneHomeScreen) {
    inviteLinks.post({ code: link.secret, serverUrl: null, isStartAddress: true });
  } else openLink(link);
};

// At load, before the navigator rewrites the address.
readAddressBar();
// A link opened in a tab that already shows the app loads nothing. This event precedes
// hashchange, and this listener precedes the navigator's.
window.addEventListener("popstate", readAddressBar);

export const onSignInLink: typeof Native.onSignInLink = signInLinks.subscribe;
export const onInviteLink: typeof Native.onInviteLink = inviteLinks.subscribe;

export const forgetInviteAddress: typeof Native.forgetInviteAddress = () => {
  if (readLink(location.href)) clearFragment();
};

export const linkToPhoneApp: typeof Native.linkToPhoneApp = (link) =>
  phoneAppLink({ ...link, serverUrl: location.origin });
