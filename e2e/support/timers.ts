import { expect } from "vitest";
import type { Phone, PhoneOptions } from "./phone";
import type { Club } from "./world";

const STEP_MS = 1_000;

/** A phone whose timers run in real time, and which a test can also wind forward. */
export const openWindablePhone = (club: Club, options: PhoneOptions = {}) =>
  club.openPhone({ ...options, prepare: (context) => context.clock.install() });

/** Winds the phone's timers forward, a second at a time, until the condition holds. */
export const windUntil = ({ context }: Phone, holds: () => boolean | Promise<boolean>) =>
  expect
    .poll(async () => (await holds()) || context.clock.runFor(STEP_MS).then(() => false))
    .toBe(true);

export const windUntilShown = (phone: Phone, text: string | RegExp) =>
  windUntil(phone, () => phone.text(text).isVisible());

export const windUntilGone = (phone: Phone, text: string | RegExp) =>
  windUntil(phone, () => phone.text(text).isHidden());
