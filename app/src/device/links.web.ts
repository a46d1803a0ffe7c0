import type * as Native from "./links";
import { createMailbox } from "./mailbox";

const links = createMailbox<Native.SignInLink>();

const readAddressBar = () => {
  const token = new URLSearchParams(location.hash.slice(1)).get("sign-in");
  if (!token) return;
  history.replaceState(history.state, "", location.pathname + location.search);
  links.post({ token, serverUrl: null });
};

// At load, before the navigator rewrites the address.
readAddressBar();
// A link opened in a tab that already shows the app loads nothing. This event precedes
// hashchange, and this listener precedes the navigator's.
window.addEventListener("popstate", readAddressBar);

export const onSignInLink: typeof Native.onSignInLink = links.subscribe;

export const phoneAppLink: typeof Native.phoneAppLink = (token) =>
  `athletemonitor://sign-in?${new URLSearchParams({ token, server: location.origin }).toString()}`;
