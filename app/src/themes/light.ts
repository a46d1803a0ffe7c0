import type { Theme } from "./theme";

export const light: Theme = {
  name: "light",
  page: "#FFFFFF",
  card: "#EAEFF5",
  raised: "#D9E2EC",
  line: "#C3CEDB",
  outline: "#718096",
  text: "#2D3748",
  quiet: "#4A5568",
  highlight: "#285E61",
  accent: "#2C7A7B",
  onAccent: "#FFFFFF",
  scrim: "#171923A6",
  riskAmber: "#7B4A00",
  riskRed: "#A82222",
};
