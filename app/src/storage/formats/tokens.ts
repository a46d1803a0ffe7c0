import * as z from "zod";

/** What the vault holds. It has no version, so a later release may only add fields to it. */
export const tokensSchema = z.object({
  serverUrl: z.string(),
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type StoredTokens = z.infer<typeof tokensSchema>;
