import type { THEME_NAMES } from "../state/preferences";

export interface Theme {
  name: (typeof THEME_NAMES)[number];
  page: string;
  /** Cards, the header and the tab bar. */
  card: string;
  /** Banners, chips and pressed rows: one step above a card. */
  raised: string;
  /** Dividers and chart grids. */
  line: string;
  /** The edges of controls, at 3:1 or more against a card. */
  outline: string;
  text: string;
  quiet: string;
  /** Values and headings. */
  highlight: string;
  accent: string;
  onAccent: string;
  scrim: string;
  /** These three mean risk and nothing else, and always stand beside a word. */
  riskAmber: string;
  riskRed: string;
}

export const SIZES = {
  radius: 10,
  pageMargin: 20,
  gap: 10,
  touchTarget: 44,
  /** Enough for a mouse, in a table. */
  pointerTarget: 24,
  /** Between the buttons of a table's row. */
  buttonGap: 6,
  row: 56,
  /** A laptop shows a phone's column, except on screens that ask for more. */
  column: 560,
  wideColumn: 1200,
  fullColumn: 1680,
  wideFrom: 900,
  /** The width of the tabs, where they stand at the side. */
  sideTabs: 90,
} as const;
