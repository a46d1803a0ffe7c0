import { EVERYONE, type Row } from "../table";

export const rows: Row[] = [
  { route: "POST /join/preview", allowed: EVERYONE, request: ({ code }) => ({ body: { code } }) },
];
