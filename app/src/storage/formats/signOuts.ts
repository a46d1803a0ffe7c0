import * as z from "zod";
import type { Format } from "../format";

const signOutSchema = z.object({
  serverUrl: z.string(),
  refreshTokenHash: z.string(),
  signedOutAt: z.number(),
});
export type SignOut = z.infer<typeof signOutSchema>;

/** Sign-outs that their server has yet to hear of. They name no user. */
export const signOutsFormat: Format<SignOut[]> = {
  version: 1,
  migrations: {},
  schema: z.array(signOutSchema),
  isRefetchable: false,
};
