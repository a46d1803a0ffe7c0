import type { Member } from "@athlete-monitor/domain/api/teams";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PageList } from "../../../components/list/pageList";
import { Row } from "../../../components/list/row";
import { NoAthletes } from "../../../components/noAthletes/noAthletes";
import { NotLoaded } from "../../../components/notLoaded/notLoaded";
import { Page } from "../../../components/page/page";
import type { ScreenProps } from "../../../helpers/routes";
import { useServerData } from "../../../state/useServerData";
import { useSignedIn } from "../../../state/useSignedIn";
import { MemberDialog } from "./components/memberDialog";

const RosterPage = ({ navigation }: ScreenProps<"Roster">) => {
  const { t } = useTranslation();
  const { user } = useSignedIn().me;
  const query = useServerData("members");
  const [chosen, setChosen] = useState<Member>();
  const members = query.data?.members;
  const hasNoAthletes = members?.every(({ role }) => role !== "athlete");
  const invite = {
    icon: "person-add-outline",
    label: t("invite.title"),
    onPress: () => navigation.navigate("Invite"),
  } as const;

  return (
    <Page title={t("roster.title")} hasBack isList action={hasNoAthletes ? undefined : invite}>
      <PageList
        data={members}
        keyExtractor={({ userId }) => userId}
        ListEmptyComponent={<NotLoaded query={query} />}
        ListFooterComponent={hasNoAthletes ? NoAthletes : null}
        renderItem={({ item }) => (
          <Row
            isAlone
            title={
              item.userId === user.id
                ? t("roster.you", { name: item.displayName })
                : item.displayName
            }
            detail={t(`roles.${item.role}`)}
            icon="ellipsis-vertical"
            onPress={item.role === "owner" ? undefined : () => setChosen(item)}
          />
        )}
      />
      {chosen && <MemberDialog member={chosen} onClose={() => setChosen(undefined)} />}
    </Page>
  );
};

export default RosterPage;
