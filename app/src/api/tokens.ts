import type { Vault } from "../device/vault";
import { parseJson } from "../helpers/parseJson";
import { tokensSchema, type StoredTokens } from "../storage/formats/tokens";
import type { Owner } from "../storage/keys";

export type Tokens = Pick<StoredTokens, "accessToken" | "refreshToken">;

export const writeTokens = (vault: Vault, owner: Owner, { accessToken, refreshToken }: Tokens) =>
  vault.write(JSON.stringify({ ...owner, accessToken, refreshToken } satisfies StoredTokens));

/** Null when there are none, or when they belong to somebody else. */
export const readTokens = async (vault: Vault, owner: Owner): Promise<Tokens | null> => {
  const tokens = tokensSchema.safeParse(parseJson((await vault.read()) ?? "")).data;
  return tokens?.serverUrl === owner.serverUrl && tokens.userId === owner.userId ? tokens : null;
};
