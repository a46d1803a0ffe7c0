import type { Language } from "@athlete-monitor/domain/languages";
import { useTranslation } from "react-i18next";

/** For words that the domain holds. The app only ever sets one of its own languages. */
export const useLanguage = () => useTranslation().i18n.language as Language;
