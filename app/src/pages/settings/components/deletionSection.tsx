import { DELETION_SCOPES, DELETION_STATUSES } from "@athlete-monitor/domain/api/privacy";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner/banner";
import { Row } from "../../../components/list/row";
import { Section } from "../../../components/list/section";
import { useFormats } from "../../../locales/useFormats";
import { wordFor } from "../../../locales/wordFor";
import { useServerData } from "../../../state/network/useServerData";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { DeleteDataDialog } from "./deleteDataDialog";
import { DeleteTeamDialog } from "./deleteTeamDialog";

const RECHECK_MS = 5_000;

export const DeletionSection = () => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { role } = useSignedIn().me;
  const { data, refetch } = useServerData("deletionRequests");
  const [dialog, setDialog] = useState<"data" | "team">();
  const [wasReceived, setWasReceived] = useState(false);
  const requests = data?.requests ?? [];
  const close = () => setDialog(undefined);

  // A user with no team has no live updates to say that the work is done.
  const isUnderWay = requests.some(({ status }) => status === "received");
  useEffect(() => {
    if (!isUnderWay) return;
    const timer = setInterval(() => void refetch(), RECHECK_MS);
    return () => clearInterval(timer);
  }, [isUnderWay, refetch]);

  return (
    <>
      <Section title={t("deletion.title")}>
        <Row title={t("deletion.request")} onPress={() => setDialog("data")} />
        {requests.map(({ id, scope, status, createdAt }) => (
          <Row
            key={id}
            title={wordFor(DELETION_SCOPES, scope, (known) => t(`deletion.scopes.${known}`))}
            detail={formats.moment(createdAt)}
            value={wordFor(DELETION_STATUSES, status, (known) => t(`deletion.statuses.${known}`))}
          />
        ))}
        {role === "owner" && <Row title={t("deletion.team")} onPress={() => setDialog("team")} />}
      </Section>
      {wasReceived && (
        <Banner
          icon="checkmark"
          title={t("deletion.received")}
          actions={[{ label: t("common.ok"), onPress: () => setWasReceived(false) }]}
        />
      )}
      {dialog === "data" && (
        <DeleteDataDialog onReceived={() => setWasReceived(true)} onClose={close} />
      )}
      {dialog === "team" && <DeleteTeamDialog onClose={close} />}
    </>
  );
};
