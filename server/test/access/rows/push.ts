import { randomBytes } from "node:crypto";
import { ANY_STAFF, MEMBERS, type Row } from "../table";

export const rows: Row[] = [
  { route: "POST /reminders", allowed: ANY_STAFF },
  { route: "GET /push-key", allowed: MEMBERS },
  {
    route: "PUT /devices",
    allowed: MEMBERS,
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
