import type { Vault } from "../device/vault";
import { Refusal, SignedOut, Unreachable, isTransient } from "../helpers/failures";
import type { Disk } from "../storage/disk";
import type { Owner } from "../storage/keys";
import { createRepeater, type Repeater } from "./repeats";
import { readTokens, writeTokens, type Tokens } from "./tokens";
import type { Caller, Transport } from "./transport";
import { createUnconfirmedWrites } from "./unconfirmedWrites";

/** The server, as one signed-in user. */
export interface Client extends Repeater {
  /** For the stream and downloads, which carry their own header. Any `call` renews it if needed. */
  accessToken: () => Promise<string>;
}

interface ClientOptions {
  owner: Owner;
  transport: Transport;
  vault: Vault;
  exclusive: Disk["exclusive"];
  onSignedOut: () => void;
}

export const createClient = (options: ClientOptions): Client => {
  const { owner, transport, vault, exclusive, onSignedOut } = options;
  let known: Tokens | undefined;
  let renewal: Promise<Tokens> | undefined;

  const signedOut = () => {
    onSignedOut();
    return new SignedOut();
  };

  const readOwn = async () => {
    const tokens = await readTokens(vault, owner);
    if (!tokens) throw signedOut();
    return tokens;
  };

  const current = async () => (known ??= await readOwn());

  const refresh = async (expired: Tokens) => {
    const stored = await readOwn();
    // An earlier call, or another tab, has renewed them already.
    if (stored.accessToken !== expired.accessToken) return stored;
    const renewed = await transport
      .call("refresh", { body: { refreshToken: stored.refreshToken } })
      .catch((error: unknown) => {
        throw isTransient(error) ? error : signedOut();
      });
    // The user may have signed out meanwhile, and these must not replace the next user's.
    await readOwn();
    await writeTokens(vault, owner, renewed);
    return renewed;
  };

  const renew = (expired: Tokens) =>
    (renewal ??= exclusive("refresh", async () => (known = await refresh(expired))).finally(() => {
      renewal = undefined;
    }));

  const send =
    (repeatKey?: string): Caller =>
    async (name, ...args) => {
      let tokens = await current();
      // Twice, because tokens taken over from another tab can have expired as well.
      for (let renewals = 0; renewals <= 2; renewals += 1) {
        if (renewals > 0) tokens = await renew(tokens);
        try {
          return await transport.withToken(tokens.accessToken, repeatKey)(name, ...args);
        } catch (error) {
          if (!(error instanceof Refusal && error.status === 401)) throw error;
        }
      }
      // The refresh was accepted, so the sign-in stands: the phone slept between the steps.
      throw new Unreachable();
    };

  return {
    ...createRepeater(createUnconfirmedWrites(), send),
    accessToken: async () => (await current()).accessToken,
  };
};
