/** An iPad counts too. It calls itself a Mac, but no Mac has a touch screen. */
const isIphone =
  /iPhone|iPad/.test(navigator.userAgent) ||
  (navigator.userAgent.includes("Macintosh") && navigator.maxTouchPoints > 1);

/** The installed app shares no storage with Safari, and no link opens in it. */
export const isOnIphoneHomeScreen =
  isIphone && "standalone" in navigator && navigator.standalone === true;

/** In a tab the app gets no push, and Safari erases its storage after 7 days unused. */
export const isInIphoneTab = isIphone && !isOnIphoneHomeScreen;
