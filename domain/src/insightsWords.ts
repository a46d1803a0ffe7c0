import type { Language } from "./languages";

const en = {
  language: "en" as Language,
  locale: "en-GB",
  items: {
    sleep: "sleep quality",
    fatigue: "fatigue",
    soreness: "muscle soreness",
    stress: "stress",
    mood: "mood",
    sleepHours: "hours slept",
  },
  advice: {
    act: (label: string) => `Talk to ${label} before the next session.`,
    watch: (label: string) => `Ask ${label} how things are going.`,
    info: (label: string) => `No flags for ${label}.`,
  },
  headings: { act: "Talk to these athletes first:", watch: "Keep an eye on:" },
  usually: (usual: number) => `, usually ${usual}`,
  usuallyAside: (usual: number) => ` (usually ${usual})`,
  edited: (total: number) => ` (edited to ${total})`,
  cannotTrain: ", cannot train",
  takenBack: " (taken back)",
  resolved: " (since resolved)",
  fallen: (item: string, score: number, usual: number) =>
    `the ${item} score worsened most: ${score} of 5, usually ${usual}`,
  noCheckIn: "no check-in in the last 7 days",
  above: (percent: number) => `7-day load is ${percent}% above the 4-week average`,
  below: (percent: number) => `7-day load is ${percent}% below the 4-week average`,
  level: "7-day load is level with the 4-week average",
  against: (week: string, average: string) => ` (${week} against ${average})`,
  lastNight: ", as of last night",
  noRatio: "too little rated load to compare this week with earlier ones",
  unrated: (count: number) =>
    `${count} ${count === 1 ? "session is" : "sessions are"} unrated, so load may be higher`,
  noAthletes: "No athletes yet. Invite the squad, and ask again after their first check-ins.",
  checkedIn: (count: number, of: number, day: string) => `${count} of ${of} checked in on ${day}`,
  freeDay: (day: string) => `no check-in was expected on ${day}`,
  mean: (total: number) => `; mean wellness ${total} of 25`,
  calm: "Nobody has a flag or a sharp rise in load.",
  more: (count: number) => `And ${count} more on the dashboard.`,
};

export type InsightWords = typeof en;

const pt: InsightWords = {
  language: "pt",
  locale: "pt-BR",
  items: {
    sleep: "qualidade do sono",
    fatigue: "fadiga",
    soreness: "dor muscular",
    stress: "estresse",
    mood: "humor",
    sleepHours: "horas de sono",
  },
  advice: {
    act: (label) => `Converse com ${label} antes da próxima sessão.`,
    watch: (label) => `Pergunte a ${label} como estão as coisas.`,
    info: (label) => `Nenhum alerta para ${label}.`,
  },
  headings: { act: "Converse primeiro com:", watch: "Acompanhe de perto:" },
  usually: (usual) => `, o habitual é ${usual}`,
  usuallyAside: (usual) => ` (habitual: ${usual})`,
  edited: (total) => ` (editado para ${total})`,
  cannotTrain: ", não pode treinar",
  takenBack: " (retirado)",
  resolved: " (já resolvido)",
  fallen: (item, score, usual) =>
    `a nota de ${item} foi a que mais piorou: ${score} de 5, o habitual é ${usual}`,
  noCheckIn: "sem check-in nos últimos 7 dias",
  above: (percent) => `carga de 7 dias ${percent}% acima da média de 4 semanas`,
  below: (percent) => `carga de 7 dias ${percent}% abaixo da média de 4 semanas`,
  level: "carga de 7 dias igual à média de 4 semanas",
  against: (week, average) => ` (${week} contra ${average})`,
  lastNight: ", até ontem à noite",
  noRatio: "há pouca carga registrada para comparar esta semana com as anteriores",
  unrated: (count) =>
    `${count} ${count === 1 ? "sessão está" : "sessões estão"} sem nota, então a carga pode ser maior`,
  noAthletes: "Ainda não há atletas. Convide o elenco e peça de novo após os primeiros check-ins.",
  checkedIn: (count, of, day) => `Check-ins em ${day}: ${count} de ${of}`,
  freeDay: (day) => `nenhum check-in era esperado em ${day}`,
  mean: (total) => `; bem-estar médio ${total} de 25`,
  calm: "Ninguém tem alerta nem aumento forte de carga.",
  more: (count) => `E mais ${count} no painel.`,
};

export const INSIGHT_WORDS: Record<Language, InsightWords> = { en, pt };
