import { readLink } from "@athlete-monitor/domain/links";
import { atom, getDefaultStore } from "jotai";
import type * as Native from "./install";
import { isInIphoneTab } from "./iphone.web";

export const needsHomeScreen: typeof Native.needsHomeScreen = isInIphoneTab;

export const canNotify: typeof Native.canNotify = "Notification" in window;

// With no start_url, the installed app starts from this page's address, and so gets its invite.
if (isInIphoneTab && readLink(location.href)?.kind === "invite") {
  document.querySelector("link[rel=manifest]")?.setAttribute("href", "/app/invite.webmanifest");
}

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
