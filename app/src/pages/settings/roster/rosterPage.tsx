import type { FormerMember, Member } from "@athlete-monitor/domain/api/teams";
import { withoutTag } from "@athlete-monitor/domain/names";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PageList } from "../../../components/list/pageList";
import { Row } from "../../../components/list/row";
import { Section } from "../../../components/list/section";
import { NoAthletes } from "../../../components/noAthletes/noAthletes";
import { NotLoaded } from "../../../components/notLoaded/notLoaded";
import { Page } from "../../../components/page/page";
import type { ScreenProps } from "../../../helpers/routes";
import { useFormats } from "../../../locales/useFormats";
import { useServerData } from "../../../state/network/useServerData";
import { useSignedIn, useTeam } from "../../../state/account/useSignedIn";
import { GroupList } from "./components/groupList";
import { MemberDialog } from "./components/memberDialog";

const RosterPage = ({ navigation }: ScreenProps<"Roster">) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { user } = useSignedIn().me;
  const { timezone } = useTeam();
  const query = useServerData("members");
  const former = useServerData("formerMembers").data?.members ?? [];
  const codes = useServerData("signInCodes").data?.codes;
  const groupsQuery = useServerData("groups");
  const groups = groupsQuery.data?.groups;
  const [chosen, setChosen] = useState<Member>();
  // The groups stand above the members, who would jump if they were shown first.
  const members = groupsQuery.isFetched ? query.data?.members : undefined;
  // What the dialog offers depends on the role, so it closes when that changes or they leave.
  const inDialog = members?.find(
    ({ userId, role }) => userId === chosen?.userId && role === chosen.role,
  );
  if (chosen && !inDialog) setChosen(undefined);
  const hasNoAthletes = members?.every(({ role }) => role !== "athlete");
  const invite = {
    icon: "person-add-outline",
    label: t("invite.title"),
    onPress: () => navigation.navigate("Invite"),
  } as const;

  const detailOf = ({ userId, displayName, role, joinedAt }: Member) => {
    const code = codes?.find((live) => live.userId === userId);
    if (code) {
      return t("roster.signInCode.onRoster", {
        role: t(`roles.${role}`),
        until: formats.time(code.expiresAt),
      });
    }
    return withoutTag(userId, displayName) === displayName
      ? t(`roles.${role}`)
      : t("roster.joined", { role: t(`roles.${role}`), when: formats.moment(joinedAt) });
  };

  const groupNamesOf = ({ userId }: Member) =>
    groups
      ?.filter(({ athleteIds }) => athleteIds.includes(userId))
      .map(({ name }) => name)
      .join(", ");

  const formerRow = ({ userId, displayName, role, leftAt }: FormerMember) => {
    const lastDay = dateIn(timezone, Date.parse(leftAt));
    return (
      <Row
        key={userId}
        title={displayName}
        detail={t("roster.left", { role: t(`roles.${role}`), when: formats.dayAndMonth(lastDay) })}
        onPress={() => navigation.navigate("Athlete", { athleteId: userId, lastDay })}
      />
    );
  };

  return (
    <Page title={t("roster.title")} hasBack isList action={hasNoAthletes ? undefined : invite}>
      <PageList
        data={members}
        keyExtractor={({ userId }) => userId}
        ListHeaderComponent={
          members &&
          groups && (
            <GroupList
              groups={groups}
              onOpen={(groupId) => navigation.navigate("Group", groupId ? { groupId } : undefined)}
            />
          )
        }
        ListEmptyComponent={<NotLoaded query={query} />}
        ListFooterComponent={
          <>
            {hasNoAthletes && <NoAthletes />}
            {members && former.length > 0 && (
              <Section title={t("roster.former")}>{former.map(formerRow)}</Section>
            )}
          </>
        }
        renderItem={({ item }) => (
          <Row
            isAlone
            title={
              item.userId === user.id
                ? t("roster.you", { name: item.displayName })
                : item.displayName
            }
            detail={[detailOf(item), groupNamesOf(item)].filter(Boolean).join(" · ")}
            icon="ellipsis-vertical"
            onPress={item.role === "owner" ? undefined : () => setChosen(item)}
          />
        )}
      />
      {inDialog && <MemberDialog member={inDialog} onClose={() => setChosen(undefined)} />}
    </Page>
  );
};

export default RosterPage;
