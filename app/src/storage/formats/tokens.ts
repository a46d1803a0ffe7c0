import * as z from "zod";
import type { Format } from "../format";

const tokensSchema = z.object({
  serverUrl: z.string(),
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type StoredTokens = z.infer<typeof tokensSchema>;

export const tokensFormat: Format<StoredTokens> = {
  version: 1,
  migrations: {},
  schema: tokensSchema,
  isRefetchable: false,
};
