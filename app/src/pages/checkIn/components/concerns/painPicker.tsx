import { PAIRED_AREAS, SIDES, SINGLE_AREAS, areaName } from "@athlete-monitor/domain/pain";
import { memo, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useLanguage } from "../../../../components/answers/useLanguage";
import { Chip } from "../../../../components/chip/chip";
import { useChipStyles } from "../../../../components/chip/chipStyles";
import { Text } from "../../../../components/text/text";
import type { Draft } from "../../../../storage/formats/draft";
import { useDraft, useDraftEditor } from "../../useDraft";
import { Question } from "../form/question";
import { AnswerRow } from "./answerRow";
import { useConcernStyles } from "./concernStyles";
import { DraftTextField } from "./draftTextField";

const OFFERED: string[] = [
  ...SINGLE_AREAS,
  ...PAIRED_AREAS.flatMap((area) => SIDES.map((side) => `${area}_${side}`)),
];

interface AreaChipProps {
  area: string;
  /** Shown in place of the whole name, in a row that names the area. */
  side?: (typeof SIDES)[number];
  style?: StyleProp<ViewStyle>;
}

const AreaChip = ({ area: bareArea, side, style }: AreaChipProps) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const area = side ? `${bareArea}_${side}` : bareArea;
  const name = areaName(area, language);
  const label = side ? t(`pain.${side}`) : name;
  // It has to hold the word on the chip, which in Portuguese does not agree with every area.
  const spokenLabel =
    side &&
    t("pain.spokenSide", { name, area: areaName(bareArea, language), side: label.toLowerCase() });
  const isPicked = useDraft(useCallback((draft: Draft) => draft.painAreas.includes(area), [area]));
  const { latest, change } = useDraftEditor();
  const toggle = () => {
    const { painAreas } = latest();
    // With a side, the same area without one has nothing more to say.
    const others = painAreas.filter((other) => other !== area && other !== bareArea);
    change({ painAreas: painAreas.includes(area) ? others : [...others, area] });
  };
  return (
    <Chip
      label={label}
      spokenLabel={spokenLabel}
      staysPut
      isSelected={isPicked}
      style={style}
      onPress={toggle}
    />
  );
};

const areasOf = (draft: Draft) => draft.painAreas;

/** An area with no side, or a newer server's. Its chip stays once it is off, to be put back. */
const OtherAreas = () => {
  const chipStyles = useChipStyles();
  const [shown, setShown] = useState<string[]>([]);
  const added = useDraft(areasOf).filter((area) => ![...OFFERED, ...shown].includes(area));
  if (added.length > 0) setShown([...shown, ...added]);
  if (shown.length === 0) return null;
  return (
    <View style={chipStyles.row}>
      {shown.map((area) => (
        <AreaChip key={area} area={area} />
      ))}
    </View>
  );
};

interface PainPickerProps {
  /** Each new number above 0 brings it into view. */
  openedAt: number;
  wordsPointedAt: number | undefined;
}

/** Each area with its side is one tap, and has its place from the start. */
export const PainPicker = memo(({ openedAt, wordsPointedAt }: PainPickerProps) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useConcernStyles();
  const chipStyles = useChipStyles();
  return (
    <Question label={t("pain.title")} pointedAt={openedAt || undefined} style={styles.picker}>
      <Text kind="strong">{t("pain.title")}</Text>
      <View style={chipStyles.row}>
        {SINGLE_AREAS.map((area) => (
          <AreaChip key={area} area={area} style={styles.oneOfThree} />
        ))}
      </View>
      {PAIRED_AREAS.map((area) => (
        <AnswerRow
          key={area}
          answers={(style) =>
            SIDES.map((side) => <AreaChip key={side} area={area} side={side} style={style} />)
          }
        >
          <Text>{areaName(area, language)}</Text>
        </AnswerRow>
      ))}
      <OtherAreas />
      <DraftTextField
        field="painWords"
        label={t("pain.own")}
        placeholder={t("pain.ownExample")}
        pointedAt={wordsPointedAt}
        returnKeyType="done"
      />
    </Question>
  );
});
