import {
  LinkingContext,
  NavigationContainerRefContext,
  getPathFromState,
} from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";
import type * as Native from "./back";

// A page cannot refuse Back. So while something covers the screen, the step is hidden from the
// navigator and undone. An entry for each dialog would instead spoil the navigator's count of them.

interface Cover {
  close: () => void;
  isScreenAtAddress: () => boolean;
}

interface Entry {
  /** The entry is there only so that Back from the app's first screen stays in the page. */
  isSpare?: boolean;
}

/** In the order in which they opened. */
let covers: Cover[] = [];
let hasSpare = false;
const entriesAtLaunch = history.length;

const addSpareBeneath = () => {
  const { href, pathname, search } = location;
  const entry = history.state as object | null;
  // Without the fragment, which may be an invite that would open again.
  history.replaceState({ ...entry, isSpare: true }, "", pathname + search);
  history.pushState(entry, "", href);
  hasSpare = true;
};

// At load, so that it precedes the navigator's listener.
addEventListener("popstate", (event) => {
  const entry = event.state as Entry | null;
  // A link that was opened in this tab.
  if (!entry) return;
  const top = covers.at(-1);
  // A step to the address of the screen that is shown is the navigator's own, or the undoing.
  if (top && (entry.isSpare || !top.isScreenAtAddress())) {
    event.stopImmediatePropagation();
    history.forward();
    top.close();
  } else if (entry.isSpare) {
    hasSpare = false;
    history.replaceState({ ...entry, isSpare: false }, "");
    history.back();
  }
});

const pathOf = (address: string) => new URL(address, location.href).pathname.replace(/\/$/, "");

export const useCloseOnBack: typeof Native.useCloseOnBack = (isOpen, onClose) => {
  const navigator = useContext(NavigationContainerRefContext);
  const { options } = useContext(LinkingContext);
  const close = useEffectEvent(onClose);
  const isScreenAtAddress = useEffectEvent(() => {
    const state = navigator?.getRootState();
    return !state || pathOf(getPathFromState(state, options?.config)) === pathOf(location.href);
  });

  useEffect(() => {
    if (!isOpen) return;
    const isFirstScreen = !navigator?.canGoBack() || history.length === entriesAtLaunch;
    if (isFirstScreen && !hasSpare && isScreenAtAddress()) addSpareBeneath();
    const cover = { close: () => close(), isScreenAtAddress: () => isScreenAtAddress() };
    covers.push(cover);
    return () => void (covers = covers.filter((other) => other !== cover));
  }, [isOpen, navigator]);
};
