import { exportQuery } from "@athlete-monitor/domain/api/privacy";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner/banner";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Row } from "../../../components/list/row";
import { Section } from "../../../components/list/section";
import { describeFetchError } from "../../../helpers/describeError";
import { useExport } from "../useExport";

const KINDS = exportQuery.shape.kind.unwrap().options;

export const ExportSection = () => {
  const { t } = useTranslation();
  const { start, cancel, busyKind, delay, error } = useExport();
  return (
    <>
      <Section title={t("settings.export")} footnote={t("settings.exportNote")}>
        {KINDS.map((kind) => (
          <Row
            key={kind}
            title={t(`settings.exports.${kind}`)}
            icon="download-outline"
            isBusy={busyKind === kind}
            onPress={() => start(kind)}
          />
        ))}
      </Section>
      {delay && (
        <Banner
          icon="time-outline"
          title={t("settings.exportDelayed")}
          detail={describeFetchError(t, delay)}
          actions={[{ label: t("common.cancel"), onPress: cancel }]}
        />
      )}
      <ErrorBanner error={error} />
    </>
  );
};
