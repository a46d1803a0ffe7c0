import type * as Native from "./connectivity";

// netinfo's web build misses "online" wherever the browser also reports a connection type.
export const onWake: typeof Native.onWake = (listener) => {
  const listening = new AbortController();
  const whenVisible = () => document.visibilityState === "visible" && listener();
  window.addEventListener("online", listener, listening);
  document.addEventListener("visibilitychange", whenVisible, listening);
  return () => listening.abort();
};
