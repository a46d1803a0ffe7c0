export { deviceTimeZone } from "./timeZone";

/** A BCP 47 tag such as "pt-BR". */
export const deviceLanguage = (): string => new Intl.DateTimeFormat().resolvedOptions().locale;
