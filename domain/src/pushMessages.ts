import type { Language } from "./languages";

export type PushKind = "reminder" | "rating";

export interface PushMessage {
  kind: PushKind;
  title: string;
  body: string;
}

// The same for everyone, because a lock screen is public.
const TEXTS: Record<Language, Record<PushKind, Omit<PushMessage, "kind">>> = {
  en: {
    reminder: { title: "Time to check in", body: "How are you today? It takes seven taps." },
    rating: { title: "Rate today's session", body: "How hard was it?" },
  },
  pt: {
    reminder: { title: "Hora do check-in", body: "Como você está hoje? São só sete toques." },
    rating: { title: "Avalie a sessão de hoje", body: "Qual foi o seu esforço?" },
  },
};

export const pushMessage = (kind: PushKind, language: Language): PushMessage => ({
  kind,
  ...TEXTS[language][kind],
});
