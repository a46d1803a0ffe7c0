import type { Concerns } from "@athlete-monitor/domain/concerns";
import { areaName, asPicked } from "@athlete-monitor/domain/pain";
import { OWN_WORDS, PAIN_CHANGES } from "@athlete-monitor/domain/painChanges";
import { useTranslation } from "react-i18next";
import { wordFor } from "../../locales/wordFor";
import { useLanguage } from "./useLanguage";

/**
 * "Left knee (worse), Head; since the match", in the reader's language, also where it was stored as
 * text in the other. Null without any pain.
 */
export const usePainText = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const withChange = (pain: string, change: string | undefined) => {
    if (!change) return pain;
    const word = wordFor(PAIN_CHANGES, change, (known) => t(`pain.${known}`));
    return t("pain.changed", { pain, change: word.toLowerCase() });
  };
  return ({ painAreas = [], painWords = null, painChanges = {} }: Partial<Concerns>) => {
    const picked = asPicked({ painAreas, painWords });
    const areas = picked.painAreas.map((area) =>
      withChange(
        areaName(area, language),
        painChanges[painAreas.includes(area) ? area : OWN_WORDS],
      ),
    );
    const words = picked.painWords && withChange(picked.painWords, painChanges[OWN_WORDS]);
    return [areas.join(", "), words].filter(Boolean).join("; ") || null;
  };
};
