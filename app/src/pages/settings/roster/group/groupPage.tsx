import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../../components/emptyState/emptyState";
import { NotLoaded } from "../../../../components/notLoaded/notLoaded";
import { Page } from "../../../../components/page/page";
import type { ScreenProps } from "../../../../helpers/routes";
import { useServerData } from "../../../../state/network/useServerData";
import { GroupForm } from "./groupForm";

const GroupPage = ({ navigation, route }: ScreenProps<"Group">) => {
  const groupId = route.params?.groupId;
  const { t } = useTranslation();
  const members = useServerData("members");
  const groups = useServerData("groups");
  const group = groups.data?.groups.find(({ id }) => id === groupId);

  // After a render, so that the form no longer asks about unsaved changes.
  const [isDone, setIsDone] = useState(false);
  useEffect(() => {
    if (isDone) navigation.popTo("Roster");
  }, [isDone, navigation]);

  const title = group?.name ?? t(groupId ? "groups.group" : "groups.new");
  if (!members.data || !groups.data) {
    return (
      <Page title={title} hasBack>
        <NotLoaded query={members.data ? groups : members} />
      </Page>
    );
  }
  if (groupId && !group) {
    return (
      <Page title={title} hasBack>
        {!isDone && <EmptyState title={t("groups.gone")} detail={t("groups.goneDetail")} />}
      </Page>
    );
  }
  return (
    <GroupForm
      title={title}
      group={group}
      groups={groups.data.groups}
      athletes={members.data.members.filter(({ role }) => role === "athlete")}
      isDone={isDone}
      onDone={() => setIsDone(true)}
    />
  );
};

export default GroupPage;
