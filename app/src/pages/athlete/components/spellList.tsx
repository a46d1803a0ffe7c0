import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { PAIN_AREAS, areaName, painKey } from "@athlete-monitor/domain/pain";
import { SPELL_KINDS, type Spell } from "@athlete-monitor/domain/spells";
import { daysIn } from "@athlete-monitor/domain/teamWeek";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLanguage } from "../../../components/answers/useLanguage";
import { Card } from "../../../components/card/card";
import { SpellSign, kindsOf } from "../../../components/dayChart/spellLanes";
import { Heading, Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { wordFor } from "../../../locales/wordFor";
import { useAthleteStyles } from "../athletePageStyles";
import type { Season } from "../useAthlete";
import { FirstRows } from "./firstRows";

interface SpellListProps {
  season: Season;
  /** The day of the athlete's card, which tells all there is of a spell that starts on it. */
  cardDate?: CalendarDate;
}

export const SpellList = ({ season, cardDate }: SpellListProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const formats = useFormats();
  const language = useLanguage();
  const spells = season.spells.filter(({ from }) => from !== cardDate);
  const title = t("season.spells", { range: t(`season.ranges.${season.range}`) });

  const partName = (part: string) =>
    PAIN_AREAS.some((area) => area === painKey(part))
      ? areaName(painKey(part), language)
      : `“${part}”`;

  const draw = (spell: Spell) => {
    const { kind, part, notes } = spell;
    const [sign] = kindsOf([spell]);
    const name = wordFor(SPELL_KINDS, kind, (known) => t(`season.kinds.${known}`));
    const from = formats.dayAndMonth(spell.from);
    const to = spell.to === cardDate ? t("season.today") : formats.dayAndMonth(spell.to);
    const dates = spell.from === spell.to ? from : t("season.between", { from, to });
    return (
      <View key={`${kind} ${part} ${spell.from}`} accessible style={styles.listRow}>
        <View style={styles.spellName}>
          {sign && <SpellSign kind={sign} />}
          <Text kind="strong" style={styles.heading}>
            {part === null ? name : `${name} · ${partName(part)}`}
          </Text>
        </View>
        <Text kind="quiet">{`${dates} · ${t("season.days", { count: daysIn(spell) })}`}</Text>
        {notes.map((note) => (
          <Text key={note}>{note}</Text>
        ))}
      </View>
    );
  };

  return (
    <Card role="region" aria-label={title}>
      <Heading>{title}</Heading>
      {spells.length === 0 && (
        <Text kind="quiet">{t(cardDate ? "season.noSpellsBefore" : "season.noSpells")}</Text>
      )}
      <FirstRows rows={spells} draw={draw} moreLabel={t("season.olderSpells")} />
    </Card>
  );
};
