import * as z from "zod";
import type { Vault } from "../device/vault";
import { parseJson } from "../helpers/parseJson";
import type { Owner } from "../storage/keys";

const tokensSchema = z.object({
  serverUrl: z.string(),
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export type Tokens = Pick<z.infer<typeof tokensSchema>, "accessToken" | "refreshToken">;

export const writeTokens = (vault: Vault, owner: Owner, { accessToken, refreshToken }: Tokens) =>
  vault.write(JSON.stringify({ ...owner, accessToken, refreshToken }));

/** Null when there are none, or when they belong to somebody else. */
export const readTokens = async (vault: Vault, owner: Owner): Promise<Tokens | null> => {
  const { data } = tokensSchema.safeParse(parseJson((await vault.read()) ?? ""));
  return data?.serverUrl === owner.serverUrl && data.userId === owner.userId ? data : null;
};
