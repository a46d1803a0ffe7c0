import { randomBytes } from "node:crypto";
import { ATHLETES, type Row } from "../table";

export const rows: Row[] = [
  { route: "GET /push-key", allowed: ATHLETES },
  {
    route: "PUT /devices",
    allowed: ATHLETES,
    request: () => ({
      body: {
        address: { channel: "apns", token: randomBytes(32).toString("hex") },
        timezone: "Europe/Lisbon",
        language: "en",
        schedulesLocally: true,
      },
    }),
  },
];
