import { asPicked, painText, type Pain } from "@athlete-monitor/domain/pain";
import { useLanguage } from "./useLanguage";

/** Pain in the reader's language, also where it was stored as text in the other. Null without any. */
export const usePainText = () => {
  const language = useLanguage();
  return ({ painAreas = [], painWords = null }: Partial<Pain>) =>
    painText(asPicked({ painAreas, painWords }), language);
};
