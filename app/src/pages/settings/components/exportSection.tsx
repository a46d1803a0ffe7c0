import { exportQuery } from "@athlete-monitor/domain/api/privacy";
import { pathOf } from "@athlete-monitor/domain/api/request";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Row } from "../../../components/list/row";
import { Section } from "../../../components/list/section";
import { saveDownload } from "../../../device/files";
import { preferences } from "../../../state/preferences";
import { refreshMe } from "../../../state/signedIn";
import { useSignedIn } from "../../../state/useSignedIn";
import { useToday } from "../../../state/useToday";

const KINDS = exportQuery.shape.kind.unwrap().options;

export const ExportSection = () => {
  const { t } = useTranslation();
  const { client, serverUrl } = useSignedIn();
  const today = useToday();
  const download = useMutation({
    mutationFn: async (kind: (typeof KINDS)[number]) => {
      // A download cannot renew its token, and any call does.
      await refreshMe();
      const { language } = preferences.get();
      await saveDownload({
        url: serverUrl + pathOf("exportCsv", { query: { kind, language } }),
        accessToken: await client.accessToken(),
        fileName: `athlete-monitor-${kind}-${today}.csv`,
      });
    },
  });
  return (
    <>
      <Section title={t("settings.export")} footnote={t("settings.exportNote")}>
        {KINDS.map((kind) => (
          <Row
            key={kind}
            title={t(`settings.exports.${kind}`)}
            icon="download-outline"
            isBusy={download.isPending && download.variables === kind}
            onPress={() => download.mutate(kind)}
          />
        ))}
      </Section>
      <ErrorBanner error={download.error} />
    </>
  );
};
