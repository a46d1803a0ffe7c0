import type * as Native from "./appearance";

export const applyAppearance: typeof Native.applyAppearance = (look) => {
  const page = document.documentElement;
  page.lang = look.language;
  page.style.colorScheme = look.isDark ? "dark" : "light";
  page.style.setProperty("--page", look.pageColor);
  page.style.setProperty("--focus-ring", look.isDark ? "#81E6D9" : "#285E61");
  document.querySelector("meta[name=theme-color]")?.setAttribute("content", look.barColor);
};
