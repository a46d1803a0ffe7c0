import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ExportDialog } from "../../../components/export/exportDialog";
import { Row } from "../../../components/list/row";
import { Section } from "../../../components/list/section";

export const ExportSection = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Section title={t("exports.title")}>
        <Row title={t("exports.open")} icon="download-outline" onPress={() => setIsOpen(true)} />
      </Section>
      {isOpen && <ExportDialog onClose={() => setIsOpen(false)} />}
    </>
  );
};
