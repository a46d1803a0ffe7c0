import type { Group } from "@athlete-monitor/domain/api/groups";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Row } from "../../../../components/list/row";
import { Section } from "../../../../components/list/section";
import { Heading } from "../../../../components/text/text";
import { useRosterStyles } from "../rosterPageStyles";

interface GroupListProps {
  groups: Group[];
  /** Without an id, it opens a new group. */
  onOpen: (groupId?: string) => void;
}

/** Above the roster. A team with no groups sees only the way to make the first. */
export const GroupList = ({ groups, onOpen }: GroupListProps) => {
  const { t } = useTranslation();
  const styles = useRosterStyles();
  const newGroup = { title: t("groups.new"), icon: "add", onPress: () => onOpen() } as const;
  if (groups.length === 0) return <Row isAlone detail={t("groups.purpose")} {...newGroup} />;
  return (
    <View style={styles.groups}>
      <Section title={t("groups.title")}>
        {groups.map(({ id, name, athleteIds }) => (
          <Row
            key={id}
            title={name}
            detail={t("groups.size", { count: athleteIds.length })}
            onPress={() => onOpen(id)}
          />
        ))}
        <Row {...newGroup} />
      </Section>
      <Heading>{t("groups.members")}</Heading>
    </View>
  );
};
