import { readLink } from "@athlete-monitor/domain/links";
import { atom, getDefaultStore } from "jotai";
import type * as Native from "./install";
import { isInIphoneTab } from "./iphone.web";

export const needsHomeScreen: typeof Native.needsHomeScreen = isInIphoneTab;

export const canNotify: typeof Native.canNotify = "Notification" in window;

// The page has no other link to a manifest, because WebKit keeps the first that it ever finds.
const manifest = document.createElement("link");
manifest.rel = "manifest";
// Otherwise it is fetched without the cookie that a sign-in proxy asks for.
manifest.crossOrigin = "use-credentials";
// With no start_url, the installed app starts from this page's address, and so gets its invite.
const carriesInvite = isInIphoneTab && readLink(location.href)?.kind === "invite";
manifest.href = carriesInvite ? "/app/invite.webmanifest" : "/app/manifest.webmanifest";
if (!__DEV__) document.head.append(manifest);

const promptAtom = atom<{ show: () => Promise<unknown> } | null>(null);
export const installPromptAtom: typeof Native.installPromptAtom = promptAtom;

const withdrawPrompt = () => getDefaultStore().set(promptAtom, null);

window.addEventListener("beforeinstallprompt", (event) => {
  // Chrome's own bar would cover the page's button.
  event.preventDefault();
  const show = () => {
    // Each event can prompt once. Chrome sends another if the user says no.
    withdrawPrompt();
    return (event as Event & { prompt: () => Promise<unknown> }).prompt();
  };
  getDefaultStore().set(promptAtom, { show });
});
window.addEventListener("appinstalled", withdrawPrompt);
