import * as z from "zod";
import { LANGUAGES } from "../languages";
import { timeZoneField } from "./fields";

const key = z.string().regex(/^[\w-]{16,100}={0,2}$/, "must be a key in base64url");

/** Where a push service reaches a device. */
const pushAddress = z.discriminatedUnion("channel", [
  z.object({
    channel: z.literal("web"),
    endpoint: z.string().regex(/^https:\/\/[!-~]{1,2040}$/, "must be an https address"),
    p256dh: key,
    auth: key,
  }),
  z.object({
    channel: z.literal("apns"),
    token: z
      .string()
      .toLowerCase()
      .regex(/^[\da-f]{32,400}$/, "must be a device token in hexadecimal"),
  }),
]);
export type PushAddress = z.infer<typeof pushAddress>;

export const deviceBody = z.object({
  address: pushAddress,
  timezone: timeZoneField,
  language: z.enum(LANGUAGES),
  /** True for a device that shows the daily reminder by itself. It gets the other notifications. */
  schedulesLocally: z.boolean(),
});
export type DeviceBody = z.infer<typeof deviceBody>;

/** The `applicationServerKey` with which a browser subscribes. */
export const pushKeyAnswer = z.object({ publicKey: z.string() });
