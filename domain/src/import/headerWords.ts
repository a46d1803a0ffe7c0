import { IMPORT_FIELDS, type ImportField } from "../api/imports";
import { EXPORT_WORDS } from "../exportWords";
import { foldedText } from "../typed";

/** "Sleep_Hours", "sleepHours" and "Sleep hours:" are all "sleep hours". */
const wordsOf = (header: string) =>
  foldedText(header.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2"))
    .replace(/[^\p{L}\d]+/gu, " ")
    .trim();

const FILLERS =
  /\b(?:\d+|to|a|of|the|your|de|do|da|seu|sua|score|rating|level|levels|nota|nivel|general|geral|overall|today|hoje)\b/g;

/** A header without its notes in brackets, its fillers and its spaces. */
const coreOf = (header: string) =>
  wordsOf(header.replace(/\([^()]*\)/g, " "))
    .replace(FILLERS, "")
    .replaceAll(" ", "");

const TIMESTAMP = /^(?:timestamp|carimbodatahora|completiontime|horaconclusao|submittedat)$/;
const TIME = /^(?:time|tempo)$/;

/** The whole of a header's core, the surest first. */
const NAMES: Record<ImportField, RegExp[]> = {
  date: [
    /^(?:(?:session|training)?date|data(?:sessao|treino)?)$/,
    TIMESTAMP,
    /^(?:datetime|datahora|day|dia)$/,
  ],
  athlete: [
    /^(?:(?:athlete|player)(?:name)?|(?:nome)?(?:atleta|jogadora?))$/,
    /^(?:(?:full)?name|nome(?:completo)?)$/,
  ],
  athleteId: [/^(?:(?:athlete|player)id|id(?:atleta|jogadora?))$/],
  sleep: [/^(?:sleepquality|qualitysleep|qualidadesono)$/, /^(?:sleep|sono)$/],
  fatigue: [/^(?:fatigue|tiredness|fadiga|cansaco)$/, /^(?:energy|energia|disposicao)$/],
  soreness: [/^(?:(?:muscle|muscular)?sore?ness|doms|dormuscular|doresmusculares)$/],
  stress: [/^e?stresse?$/],
  mood: [/^(?:mood|humor|estadohumor|animo)$/],
  sleepHours: [
    /^(?:sleep(?:hours|hrs|h|duration)|(?:hours|hrs)(?:sleep|slept)|horas(?:sono|dormidas)|duracaosono)$/,
  ],
  rpe: [
    /^(?:(?:session)?rpe|pse(?:sessao)?|(?:perceived)?(?:effort|exertion)|(?:percepcao(?:subjetiva)?)?esforco)$/,
    /^(?:srpe|intensity|intensidade)$/,
  ],
  minutes: [
    /^(?:(?:session|training)?(?:duration|minutes)(?:min|mins|minutes)?|mins?|minutos|duracao(?:sessao|treino|min)?)$/,
    TIME,
  ],
  type: [
    /^(?:(?:session|training|activity)type|tipo(?:sessao|treino))$/,
    /^(?:type|tipo|activity|atividade)$/,
  ],
};

/** A form's headers are its questions. */
const QUESTION = /^(?:\d+ )?(?:how|rate|what is your|como|qual|quao|quant[oa]s?|avalie)\b/;
const ASKS_ABOUT: Partial<Record<ImportField, RegExp>> = {
  athlete: /\b(?:your name|seu nome)\b/,
  sleep: /^(?!.*\b(?:hours|horas|long|tempo|much)\b).*\b(?:sleep|sono|dormiu)\b/,
  fatigue: /\b(?:fatigued?|tired|fadiga|cansad[oa]|cansaco)\b/,
  soreness: /\b(?:sore|soreness|dor muscular|dolorid[oa]s?)\b/,
  stress: /\b(?:stress|stressed|estresse|estressad[oa])\b/,
  mood: /\b(?:mood|humor)\b/,
  sleepHours: /\b(?:hours|horas)\b.*\b(?:sleep|sono|dormiu)\b/,
  rpe: /\b(?:how hard|rpe|pse|esforco)\b/,
  minutes: /\b(?:minutes|minutos)\b/,
};

/** Words that show a column to hold something else than its name suggests. */
const RULED_OUT: Partial<Record<ImportField, RegExp>> = {
  sleep: /\b(?:h|hrs|hours|horas)\b/,
  sleepHours: /\b(?:score|rating|nota|1 (?:to |a )?5|min|mins|minutes|minutos)\b/,
  rpe: /\b(?:au|ua|load|carga|planned|planejad[oa])\b/,
  minutes: /\b(?:h|hrs?|hours|horas|s|secs?|seconds|segundos|planned|planejad[oa]s?)\b(?! mm)/,
};

const SLEEP_IN_HOURS = /^(?:sleep|sono) (?:h|hrs|hours|horas)$/;

/** How surely a header names a field: 0 is surest, and null is not at all. */
export const rankOf = (field: ImportField, header: string, examples: readonly string[] = []) => {
  const words = wordsOf(header);
  const core = coreOf(header);
  if (RULED_OUT[field]?.test(words)) return null;
  // "Time" is as often the time of day, which would read as hours and minutes.
  if (TIME.test(core) && examples.some((example) => !/^[\d.,]+$/.test(example))) return null;
  if (field === "sleepHours" && SLEEP_IN_HOURS.test(words)) return 0;
  const rank = NAMES[field].findIndex((name) => name.test(core));
  if (rank >= 0) return rank;
  return QUESTION.test(words) && ASKS_ABOUT[field]?.test(words) ? NAMES[field].length : null;
};

export const isKnownHeader = (header: string): boolean =>
  IMPORT_FIELDS.some((field) => rankOf(field, header) !== null);

export const isTimestampHeader = (header: string): boolean => TIMESTAMP.test(coreOf(header));

/** "Time" is taken for minutes only beside an effort. */
export const isTimeHeader = (header: string): boolean => TIME.test(coreOf(header));

const EXPORT_MARKS = [
  ["athleteId", "total", "chronic28Avg", "riskBand"],
  ["athleteId", "plannedMinutes", "rpe", "sessionId"],
] as const;

export const isOwnExport = (headers: readonly string[]): boolean =>
  Object.values(EXPORT_WORDS).some((words) =>
    EXPORT_MARKS.some((marks) => marks.every((key) => headers.includes(words.headers[key]))),
  );
