import * as z from "zod";
import type { Vault } from "../device/vault";
import { NewerFormat } from "../helpers/failures";
import { parseJson } from "../helpers/parseJson";
import { readFormat } from "../storage/format";
import { tokensFormat, type StoredTokens } from "../storage/formats/tokens";
import type { Owner } from "../storage/keys";

export type Tokens = Pick<StoredTokens, "accessToken" | "refreshToken">;

// The version sits beside the tokens, since release 0.1.0 wrote none and reads them only there.
const envelopeSchema = z
  .looseObject({ version: z.number().default(1) })
  .transform(({ version, ...data }) => ({ version, data }));

export const writeTokens = (vault: Vault, owner: Owner, { accessToken, refreshToken }: Tokens) =>
  vault.write(
    JSON.stringify({ version: tokensFormat.version, ...owner, accessToken, refreshToken }),
  );

/** Null when there are none, or when they belong to somebody else. */
export const readTokens = async (vault: Vault, owner: Owner): Promise<Tokens | null> => {
  const envelope = envelopeSchema.safeParse(parseJson((await vault.read()) ?? "")).data;
  const reading = readFormat(tokensFormat, envelope);
  // Null would sign the user out of the newer release's tab too.
  if (reading.kind === "newer") throw new NewerFormat();
  if (reading.kind === "damaged") return null;
  const tokens = reading.value;
  return tokens.serverUrl === owner.serverUrl && tokens.userId === owner.userId ? tokens : null;
};
