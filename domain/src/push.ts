import { HOUR_MS, type CalendarDate } from "./calendar";
import type { Language } from "./languages";
import { reminderTimes } from "./reminders";
import { endOfDay, hourIn } from "./teamDay";

export type PushKind = "reminder" | "rating";

export interface PushMessage {
  kind: PushKind;
  title: string;
  body: string;
}

// The same for everyone, because a lock screen is public.
const TEXTS: Record<Language, Record<PushKind, Omit<PushMessage, "kind">>> = {
  en: {
    reminder: { title: "Time to check in", body: "How are you today? It takes six taps." },
    rating: { title: "Rate today's session", body: "How hard was it?" },
  },
  pt: {
    reminder: { title: "Hora do check-in", body: "Como você está hoje? São só seis toques." },
    rating: { title: "Avalie a sessão de hoje", body: "Qual foi o seu esforço?" },
  },
};

export const pushMessage = (kind: PushKind, language: Language): PushMessage => ({
  kind,
  ...TEXTS[language][kind],
});

/** How long after 08:00 a reminder that was held up is still worth showing. */
export const REMINDER_LIFE_MS = 4 * HOUR_MS;

/** The first 08:00 on a device's clock after an instant. */
export const nextReminder = (deviceZone: string, after: number): number =>
  Math.min(
    ...reminderTimes({ now: after, deviceZone, teamZone: deviceZone, checkedIn: [], days: 2 }),
  );

/** After a change of zone. A flight west brings a second 08:00 that morning, which is passed over. */
export const movedReminder = (deviceZone: string, planned: number, now: number): number =>
  nextReminder(deviceZone, Math.max(now, planned - 12 * HOUR_MS));

const PLANNED_SESSION_PROMPT_HOUR = 20;

/**
 * When to ask for a session's rating, which is on its own day only. A session has no time of day,
 * so one that was saved on an earlier day is taken to be over by the evening.
 */
export const ratingPromptWindow = (teamZone: string, date: CalendarDate, savedAt: number) => ({
  dueAt:
    savedAt < hourIn(teamZone, date, 0)
      ? hourIn(teamZone, date, PLANNED_SESSION_PROMPT_HOUR)
      : savedAt,
  expiresAt: endOfDay(teamZone, date),
});
