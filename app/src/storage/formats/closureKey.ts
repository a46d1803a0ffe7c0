import * as z from "zod";
import type { Format } from "../format";

/** The key with which this phone asked to close the account. */
export const closureKeyFormat: Format<string | null> = {
  version: 1,
  migrations: {},
  schema: z.string().nullable(),
  isRefetchable: false,
};
