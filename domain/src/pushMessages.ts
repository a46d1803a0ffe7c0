import type { Language } from "./languages";

/** `attention` is for staff, and the others are for an athlete. */
export const PUSH_KINDS = ["reminder", "rating", "reply", "attention"] as const;
export type PushKind = (typeof PUSH_KINDS)[number];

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
    reply: { title: "Your staff have replied", body: "Open the app to read it." },
    attention: { title: "A check-in needs you", body: "Open the dashboard." },
  },
  pt: {
    reminder: { title: "Hora do check-in", body: "Como você está hoje? São só sete toques." },
    rating: { title: "Avalie a sessão de hoje", body: "Qual foi o seu esforço?" },
    reply: { title: "A comissão respondeu", body: "Abra o aplicativo para ler." },
    attention: { title: "Um check-in precisa de você", body: "Abra o painel." },
  },
};

export const pushMessage = (kind: PushKind, language: Language): PushMessage => ({
  kind,
  ...TEXTS[language][kind],
});
