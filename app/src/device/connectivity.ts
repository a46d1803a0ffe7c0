import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// By default netinfo probes a third party's host to see whether the internet works.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the phone joins a network or the app comes to the front: a hint to try again. */
export const onWake = (listener: () => void): (() => void) => {
  let lastNetwork: string | undefined;
  const stopNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
    const network: string = isConnected ? type : "offline";
    if (lastNetwork !== undefined && network !== lastNetwork && isConnected) listener();
    lastNetwork = network;
  });
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => {
    stopNetwork();
    foreground.remove();
  };
};
