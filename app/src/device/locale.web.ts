import type * as Native from "./locale";

export { deviceTimeZone } from "./timeZone";

// The language chosen for pages. Intl gives the language of the browser's own menus.
export const deviceLanguage: typeof Native.deviceLanguage = () => navigator.language;
