import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SaveNotices } from "../../components/athletePrompts/saveNotices";
import { ErrorBanner } from "../../components/banner/errorBanner";
import { Button } from "../../components/button/button";
import { FormField } from "../../components/form/formField";
import { Page } from "../../components/page/page";
import { TeamFields } from "../../components/teamFields/teamFields";
import { Text } from "../../components/text/text";
import { TopTabs } from "../../components/topTabs/topTabs";
import type { ScreenProps } from "../../helpers/routes";
import { useServerData } from "../../state/network/useServerData";
import { FormerTeamBanner } from "./components/formerTeamBanner";
import { useJoinForm, useTeamForm } from "./useTeamForms";

const TABS = ["join", "create"] as const;

/** Join comes first: a team has one person who creates it and many who join. */
const TeamSetupPage = ({ navigation }: ScreenProps<"TeamSetup">) => {
  const { t } = useTranslation();
  const [chosen, setTab] = useState<(typeof TABS)[number]>("join");
  const isClosed = useServerData("config").data?.newTeams === false;
  const tab = isClosed ? "join" : chosen;
  const joinForm = useJoinForm();
  const teamForm = useTeamForm();
  const { submit, failure, isBusy } = tab === "join" ? joinForm : teamForm;

  return (
    <Page
      title={t("teamSetup.title")}
      action={{
        icon: "settings-outline",
        label: t("tabs.settings"),
        onPress: () => navigation.navigate("Account"),
      }}
      footer={
        <>
          <ErrorBanner error={failure} />
          <Button label={t(`teamSetup.${tab}Action`)} onPress={submit} isBusy={isBusy} />
        </>
      }
    >
      <FormerTeamBanner />
      <SaveNotices />
      {isClosed ? (
        <Text>{t("teamSetup.closed")}</Text>
      ) : (
        <TopTabs
          tabs={TABS.map((value) => ({ value, label: t(`teamSetup.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {tab === "create" ? (
        <TeamFields form={teamForm} />
      ) : (
        <FormField
          control={joinForm.control}
          name="code"
          label={t("teamSetup.code")}
          hint={t("teamSetup.codeHint")}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      )}
    </Page>
  );
};

export default TeamSetupPage;
