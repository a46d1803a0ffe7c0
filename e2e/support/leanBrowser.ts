import { chromium } from "playwright-core";
import { launchOptions } from "./world";

const DISABLED_FEATURES = [
  // For each new profile Chromium prepares its address bar and a spare process, which no test uses.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "SpareRendererForSitePerProcess",
  // This list replaces Playwright's, so it repeats those that keep Chromium steady and off the internet.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

/** For tests. The bench times the browser as people have it. */
export const leanOptions = () => {
  const { executablePath, args } = launchOptions();
  const lean = ["--disable-gpu", `--disable-features=${DISABLED_FEATURES.join()}`];
  return { executablePath, args: [...args, ...lean] };
};

export const launchLeanBrowser = () => chromium.launch(leanOptions());
