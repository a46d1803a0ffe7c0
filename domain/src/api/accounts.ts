import * as z from "zod";
import { readEmail } from "../emails";
import { LANGUAGES } from "../languages";
import { ROLES } from "../roles";
import { TEXT_LIMITS, exactText, nameField, openEnum } from "./fields";
import { inviteCodeField, teamSchema } from "./teams";

export const PASSWORD_MIN_LENGTH = 8;
/** A sign-in ends after this long unused. */
export const SIGN_IN_DAYS = 90;

const email = z
  .string()
  .trim()
  .max(TEXT_LIMITS.email)
  .transform((typed) => readEmail(typed) ?? "")
  .refine((address) => address !== "" && address.length <= TEXT_LIMITS.email, {
    message: "must be an e-mail address such as name@example.org",
    params: { problem: "email" },
  });
const anyPassword = exactText(TEXT_LIMITS.password).min(1, "is required");
const newPassword = exactText(TEXT_LIMITS.password).min(PASSWORD_MIN_LENGTH);
const displayName = nameField(TEXT_LIMITS.displayName);
const token = z.string().min(1).max(200);

export const newAccountFields = z.object({ email, password: newPassword, displayName });
/** With a `code`, the account is made only if it joins that team too. */
export const signUpBody = newAccountFields.extend({ code: inviteCodeField.optional() });
export const loginBody = z.object({ email, password: anyPassword });
export const refreshBody = z.object({ refreshToken: token });
/** The hash can end the sign-in and do nothing else, so a device may keep it after a sign-out. */
export const endSignInBody = z.object({ refreshTokenHash: z.hash("sha256") });
export const magicLinkBody = z.object({ email, language: z.enum(LANGUAGES).optional() });
export const redeemLinkBody = z.object({ token });
export const profileBody = z.object({ displayName });
/** `currentPassword` may be left out only where `/me` says `canResetPassword`. */
export const passwordBody = z.object({ currentPassword: anyPassword.optional(), newPassword });
export const emailBody = z.object({ email, currentPassword: anyPassword });

const userSchema = z.object({ id: z.string(), email: z.string(), displayName: z.string() });

export const signInAnswer = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SignIn = z.infer<typeof signInAnswer>;

/** `code` is in groups of four, with dashes. */
export const signInCodeAnswer = z.object({ code: z.string(), expiresAt: z.string() });

/** Only a code's hash is stored, so the list cannot show the code itself. */
export const signInCodesAnswer = z.object({
  codes: z.array(z.object({ userId: z.string(), madeBy: z.string(), expiresAt: z.string() })),
});

export const meAnswer = z.object({
  user: userSchema,
  team: teamSchema.nullable(),
  role: z.enum(ROLES).nullable(),
  /** True for a while after a link or a sign-in code, and for an account with no password. */
  canResetPassword: z.boolean(),
  /** The last request to delete the user's records in this team. Nothing saved before it is taken. */
  dataDeletedAt: z.string().nullable(),
  /** For staff: when any member's records were last deleted. No copy from before it may be kept. */
  teamErasedAt: z.string().nullable(),
  /** Everyone who can read the team's check-ins, the owner first. Empty without a team. */
  staffNames: z.array(z.string()).default([]),
});
export type Me = z.infer<typeof meAnswer>;

export const passwordResetAnswer = z.object({
  /** Null when the current password is needed. */
  reason: openEnum(["link", "code", "no_password"]).nullable(),
  /** The name of whoever made the code. */
  madeBy: z.string().nullable(),
  /** The last sign-in code that opened this account, on any device. A closed account has no name. */
  lastCode: z.object({ madeBy: z.string().nullable(), usedAt: z.string() }).optional(),
});
export type PasswordReset = z.infer<typeof passwordResetAnswer>;

/** Each `writeId` is listed for at least 30 days, unless a deletion or a restore has taken it. */
export const heldWritesAnswer = meAnswer
  .pick({ dataDeletedAt: true })
  .extend({ writeIds: z.array(z.string()) });

/** What a server offers. Anyone may read it. */
export const configAnswer = z.object({
  magicLinks: z.boolean(),
  /** When false, nobody can create a team, and signing up needs an invite code. */
  newTeams: z.boolean().default(true),
  publicUrl: z.string().nullable(),
});
