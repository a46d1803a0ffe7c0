import { PAIRED_AREAS, SIDES, SINGLE_AREAS, areaName } from "@athlete-monitor/domain/pain";
import { memo, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useLanguage } from "../../../../components/answers/useLanguage";
import { Chip } from "../../../../components/chip/chip";
import { useChipStyles } from "../../../../components/chip/chipStyles";
import { Heading, Text } from "../../../../components/text/text";
import type { Draft } from "../../../../storage/formats/draft";
import { useDraft, useDraftEditor } from "../../useDraft";
import { useRoom } from "../../useRoom";
import { Question } from "../form/question";
import { useConcernStyles } from "./concernStyles";
import { DraftTextField } from "./draftTextField";

// From head to foot, as one looks for a place on the body.
const TRUNK = ["head", "neck", "chest", "back"] satisfies (typeof SINGLE_AREAS)[number][];
// prettier-ignore
const LIMBS = {
  arms: ["shoulder", "arm", "elbow", "wrist", "hand"],
  legs: ["hip", "groin", "thigh", "hamstring", "knee", "shin", "calf", "ankle", "heel", "foot"],
} satisfies Record<string, (typeof PAIRED_AREAS)[number][]>;

/** The room that an area needs for its two sides, with its share of the margins. */
const PAIR_WIDTH = 120;
const MOST_COLUMNS = 3;

const OFFERED: string[] = [
  ...TRUNK,
  ...Object.values(LIMBS)
    .flat()
    .flatMap((area) => SIDES.map((side) => `${area}_${side}`)),
];

interface AreaChipProps {
  area: string;
  /** Shown in place of the whole name, under a label that names the area. */
  side?: (typeof SIDES)[number];
  style?: StyleProp<ViewStyle>;
}

const AreaChip = ({ area: bareArea, side, style }: AreaChipProps) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const area = side ? `${bareArea}_${side}` : bareArea;
  const name = areaName(area, language);
  const label = side ? t(`pain.${side}`) : name;
  // It has to hold the word on the chip, which in Portuguese is a short form.
  const spokenLabel = side && t("pain.spokenSide", { name, side: label });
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
  const columns = Math.max(1, Math.min(MOST_COLUMNS, Math.floor(useRoom() / PAIR_WIDTH)));
  const width = `${100 / columns}%` as const;
  return (
    <Question label={t("pain.title")} pointedAt={openedAt || undefined} style={styles.picker}>
      <Text kind="strong">{t("pain.title")}</Text>
      <View style={styles.group}>
        <Heading>{t("pain.trunk")}</Heading>
        <View style={chipStyles.row}>
          {TRUNK.map((area) => (
            <AreaChip
              key={area}
              area={area}
              style={columns < MOST_COLUMNS ? styles.halfTile : styles.oneOfFour}
            />
          ))}
        </View>
      </View>
      {(["arms", "legs"] as const).map((limbs) => (
        <View key={limbs} style={styles.group}>
          <Heading>{t(`pain.${limbs}`)}</Heading>
          <View style={styles.pairs}>
            {LIMBS[limbs].map((area) => (
              <View key={area} style={[styles.pair, { width }]}>
                <Text style={styles.pairName}>{areaName(area, language)}</Text>
                <View style={styles.sides}>
                  {SIDES.map((side) => (
                    <AreaChip
                      key={side}
                      area={area}
                      side={side}
                      style={[styles.side, styles[side]]}
                    />
                  ))}
                </View>
              </View>
            ))}
          </View>
        </View>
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
