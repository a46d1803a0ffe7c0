import * as z from "zod";
import type { Format } from "../format";

/** The server's clock less the phone's, in milliseconds. Every answer gives it again. */
export const clockOffsetFormat: Format<number> = {
  version: 1,
  migrations: {},
  schema: z.number(),
  isRefetchable: true,
};
