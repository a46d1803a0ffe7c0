import * as z from "zod";
import { findTimeZone } from "../teamDay";
import { isVisible, parseTimeOfDay } from "../typed";

/** Longest texts, in code points. */
export const TEXT_LIMITS = {
  email: 254,
  password: 200,
  displayName: 60,
  teamName: 60,
  groupName: 40,
  sport: 60,
  painArea: 120,
  comment: 280,
  reply: 280,
  statusNote: 280,
  contact: 280,
  note: 2000,
  insight: 1200,
} as const;

export const BODY_LIMIT_BYTES = 64 * 1024;
/** Every answer carries the server's clock, in epoch milliseconds, under this header. */
export const SERVER_TIME_HEADER = "x-server-time";

/** A write that is sent again with the same UUID under this header happens once. */
export const REPEAT_KEY_HEADER = "idempotency-key";

export const countCodePoints = (text: string): number => Array.from(text).length;

// With the `u` flag, \p{Cs} matches only a surrogate that has lost its pair.
const isStorable = (text: string) => !text.includes("\0") && !/\p{Cs}/u.test(text);

const bounded = (base: z.ZodString, maximum: number) =>
  base
    .check((context) => {
      const input = context.value;
      if (input.length > maximum && countCodePoints(input) > maximum) {
        const message = `must be at most ${maximum} characters`;
        context.issues.push({ code: "too_big", origin: "string", maximum, input, message });
      }
    })
    .refine(isStorable, "contains a character that cannot be stored")
    .meta({ maxLength: maximum });

/** Text exactly as typed, spaces included. */
export const exactText = (maximum: number) => bounded(z.string(), maximum);

export const requiredText = (maximum: number) =>
  bounded(z.string().trim().min(1, "is required"), maximum);

/** What someone or something is known by, so it must show. */
export const nameField = (maximum: number) =>
  requiredText(maximum).refine((name) => name === "" || isVisible(name), {
    message: "must have a character that can be seen",
    params: { problem: "invisible" },
  });

/** Absent, blank and all-space text all become null. */
export const optionalText = (maximum: number) =>
  bounded(z.string().trim(), maximum)
    .nullish()
    .transform((text) => text || null);

/** For a change: null, blank and all-space text clear it, and it must not be taken as given when absent. */
export const clearableText = (maximum: number) =>
  bounded(z.string().trim(), maximum)
    .nullable()
    .transform((text) => text || null);

export const idField = z.uuid().toLowerCase();

// The bounds keep every date four digits wide after adding or removing a year.
export const dateField = z.iso
  .date("must be a date such as 2026-03-09")
  .refine((date) => date >= "2000" && date < "3000", "must be between the years 2000 and 2999");

export const instantField = z.iso.datetime({ offset: true });

/** A time of day, cleaned to `HH:mm`. */
export const timeField = z
  .string()
  .max(20)
  .transform((typed) => parseTimeOfDay(typed) ?? "")
  .refine(Boolean, { message: "must be a time such as 07:30", params: { problem: "time" } });

export const timeZoneField = z
  .string()
  .transform((name) => findTimeZone(name) ?? "")
  .refine(Boolean, "must be an IANA time zone such as Europe/Lisbon");

export const wholeNumber = ({ min, max }: { min: number; max: number }) =>
  z.number().int().min(min).max(max);

/** One of the values that this release knows, or one that a newer server has added. */
export type Open<Known extends string> = Known | (string & {});

/** An enum in an answer. A new value must not make an installed app refuse the whole answer. */
export const openEnum = <const Known extends string>(
  known: readonly Known[],
): z.ZodType<Open<Known>, Open<Known>> => z.union([z.enum(known), z.string()]);

export const isOneOf = <Known extends string>(
  known: readonly Known[],
  value: string,
): value is Known => known.some((candidate) => candidate === value);

/** What lets a queued write be sent late, and more than once, without harm. */
export const queuedWriteFields = {
  updatedAt: instantField.optional(),
  writeId: idField.optional(),
  teamId: idField.optional(),
};

export const idParams = z.object({ id: idField });

/** The answer of a call that has nothing to return. It is JSON so that the app can tell it from a proxy's. */
export const doneAnswer = z.object({ ok: z.literal(true) });
