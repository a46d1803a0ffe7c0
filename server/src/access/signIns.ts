import { hash, randomBytes, randomInt, randomUUID } from "node:crypto";
import { SIGN_IN_DAYS, type SignIn } from "@athlete-monitor/domain/api/accounts";
import { DAY_MS, HOUR_MS } from "@athlete-monitor/domain/calendar";
import type { Db, Tables } from "../db/tables";
import { Refusal } from "../http/refusal";
import { takeTurn } from "./locks";

const ACCESS_MS = HOUR_MS;
const REFRESH_MS = SIGN_IN_DAYS * DAY_MS;

export const newToken = (): string => randomBytes(32).toString("base64url");

/** Without 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V, which are taken for each other. */
const CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY";

/** A secret for people to read out and type. */
export const newCode = (length: number): string =>
  Array.from({ length }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join("");

/** Tokens are long and random, so a fast hash is enough to make a stolen table useless. */
export const hashToken = (token: string): string => hash("sha256", token, "base64url");

const issueTokens = async (trx: Db, signInId: string, generation: number, now: number) => {
  const [accessToken, refreshToken] = [newToken(), newToken()];
  await trx
    .insertInto("tokens")
    .values({
      accessHash: hashToken(accessToken),
      refreshHash: hashToken(refreshToken),
      signInId,
      generation,
      accessExpiresAt: now + ACCESS_MS,
      refreshExpiresAt: now + REFRESH_MS,
    })
    .execute();
  return { accessToken, refreshToken };
};

const readUser = (trx: Db, id: string) =>
  trx
    .selectFrom("users")
    .select(["id", "email", "displayName"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => new Refusal("unauthorized"));

/** The id is for the server alone, and is no part of an answer. */
type NewTokens = SignIn & { signInId: string };

export const idOfSignIn = ({ signInId }: NewTokens): string => signInId;

type Reset = Pick<Tables["signIns"], "resetUntil" | "codeMadeBy">;

export const startSignIn = async (
  trx: Db,
  { id: userId, email, displayName }: SignIn["user"],
  now: number,
  reset?: Reset,
): Promise<NewTokens> => {
  const id = randomUUID();
  await trx
    .insertInto("signIns")
    .values({ id, userId, ...reset, expiresAt: now + REFRESH_MS })
    .execute();
  const tokens = await issueTokens(trx, id, 0, now);
  return { ...tokens, signInId: id, user: { id: userId, email, displayName } };
};

/** Gives a sign-in that still stands one more pair of tokens. */
export const addTokens = async (trx: Db, signInId: string, now: number): Promise<NewTokens> => {
  // The row is written first, so that this and a sign-out take turns.
  const { userId } = await trx
    .updateTable("signIns")
    .set({ expiresAt: now + REFRESH_MS })
    .where("id", "=", signInId)
    .returning("userId")
    .executeTakeFirstOrThrow(() => new Refusal("unauthorized"));
  const { newest } = await trx
    .selectFrom("tokens")
    .select((eb) => eb.fn.max("generation").as("newest"))
    .where("signInId", "=", signInId)
    .executeTakeFirstOrThrow();
  const user = await readUser(trx, userId);
  return { ...(await issueTokens(trx, signInId, newest, now)), signInId, user };
};

/** A refresh token stays valid until its successor is used, so a lost reply signs nobody out. */
export const refreshSignIn = async (trx: Db, token: string, now: number): Promise<SignIn> => {
  const refused = () => new Refusal("unauthorized");
  const expiresAt = now + REFRESH_MS;
  const refreshHash = hashToken(token);
  // The sign-in's row comes first, so that a refresh and a sign-out take turns.
  const { id: signInId, userId } = await trx
    .updateTable("signIns")
    .set({ expiresAt })
    .where(
      "id",
      "=",
      trx.selectFrom("tokens").select("signInId").where("refreshHash", "=", refreshHash),
    )
    .returning(["id", "userId"])
    .executeTakeFirstOrThrow(refused);
  const { generation, refreshExpiresAt } = await trx
    .selectFrom("tokens")
    .select(["generation", "refreshExpiresAt"])
    .where("refreshHash", "=", refreshHash)
    .executeTakeFirstOrThrow(refused);
  if (refreshExpiresAt <= now) throw refused();
  await trx
    .updateTable("tokens")
    .set({ refreshExpiresAt: expiresAt })
    .where("refreshHash", "=", refreshHash)
    .execute();
  await trx
    .deleteFrom("tokens")
    .where("signInId", "=", signInId)
    .where("generation", "<", generation)
    .execute();
  const user = await readUser(trx, userId);
  return { ...(await issueTokens(trx, signInId, generation + 1, now)), user };
};

/** Ends a user's sign-ins, but for one if it is named. Publish an `access` event after the commit. */
export const endSignIns = async (trx: Db, userId: string, keptId = ""): Promise<void> => {
  await trx.deleteFrom("signIns").where("userId", "=", userId).where("id", "<>", keptId).execute();
};

/** Ends the sign-in of the refresh token with this SHA-256, and gives its user if there was one. */
export const endSignInByHash = async (trx: Db, hexHash: string): Promise<string | undefined> => {
  const signIn = await trx
    .selectFrom("tokens")
    .innerJoin("signIns", "signIns.id", "signInId")
    .select(["id", "userId"])
    .where("refreshHash", "=", Buffer.from(hexHash, "hex").toString("base64url"))
    .executeTakeFirst();
  if (!signIn) return undefined;
  await takeTurn(trx, signIn.userId);
  await trx.deleteFrom("signIns").where("id", "=", signIn.id).execute();
  return signIn.userId;
};
