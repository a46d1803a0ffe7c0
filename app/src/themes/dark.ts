import type { Theme } from "./theme";

export const dark: Theme = {
  name: "dark",
  page: "#171923",
  card: "#1A202C",
  raised: "#2D3748",
  line: "#3A4558",
  outline: "#718096",
  text: "#FFFFFF",
  quiet: "#CBD5E0",
  highlight: "#81E6D9",
  accent: "#38B2AC",
  onAccent: "#171923",
  scrim: "#000000B3",
  riskAmber: "#F6C65B",
  riskRed: "#FC9C9C",
};
