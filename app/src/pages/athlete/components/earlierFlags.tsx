import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/card/card";
import { ReplyLine } from "../../../components/staffCard/actions/staffLines";
import { FlagLines } from "../../../components/staffCard/flagLines/flagLines";
import { TalkedWords } from "../../../components/staffCard/talk/talkedWords";
import { Heading, Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useAthleteStyles } from "../athletePageStyles";
import type { flagsByDay } from "../saidOnce";

interface EarlierFlagsProps {
  days: ReturnType<typeof flagsByDay>;
}

export const EarlierFlags = ({ days }: EarlierFlagsProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const formats = useFormats();
  return (
    <Card role="region" aria-label={t("athlete.flags")}>
      <Heading>{t("athlete.flags")}</Heading>
      {days.length === 0 && <Text kind="quiet">{t("athlete.noFlags")}</Text>}
      {days.map(({ date, flags, reply, talked }) => (
        <View key={date} style={styles.flagDay}>
          <Heading kind="strong" aria-level={3}>
            {formats.day(date)}
          </Heading>
          <FlagLines flags={flags} today={date} />
          {talked && <TalkedWords talked={talked} today={date} />}
          {reply && <ReplyLine reply={reply} />}
        </View>
      ))}
    </Card>
  );
};
