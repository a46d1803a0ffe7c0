import { useTranslation } from "react-i18next";
import { Button } from "../../../../components/button/button";
import { Text } from "../../../../components/text/text";
import { isTransient } from "../../../../helpers/failures";
import { countOpenQuestions } from "../choices";
import { useImportStyles } from "../importPageStyles";
import type { ImportFlow } from "../useImport";

interface MainActionProps {
  flow: ImportFlow;
  onChooseFile: () => void;
}

/** The page's one filled button is always the next step, with the reason if it must wait. */
export const MainAction = ({ flow, onChooseFile }: MainActionProps) => {
  const { t } = useTranslation();
  const styles = useImportStyles();
  const { inspection, inspecting, previewing, importing } = flow;

  const nextStep = () => {
    const answer = previewing.data?.answer;
    if (flow.fileName === undefined) return { label: t("imports.choose"), onPress: onChooseFile };
    if (answer && !importing.isSuccess) {
      const addsNothing = answer.checkIns + answer.ratings === 0;
      const unconfirmed = isTransient(importing.error) && t("imports.unconfirmed");
      return {
        label: t("imports.start"),
        onPress: flow.start,
        isBusy: importing.isPending,
        disabled: addsNothing,
        note: addsNothing ? t("imports.preview.nothing") : unconfirmed,
      };
    }
    if (isTransient(inspecting.error)) {
      return { label: t("common.retry"), onPress: flow.inspectAgain };
    }
    if (importing.isSuccess || inspecting.error || !inspection?.headers.length) {
      return { label: t("imports.chooseAnother"), onPress: onChooseFile };
    }
    const open = countOpenQuestions(inspection, flow.choices);
    const waitsFor = () => {
      if (inspecting.isPending) return t("imports.reading");
      if (flow.problem || previewing.data?.problem) return t("imports.hasProblem");
      return open > 0 && t("imports.open", { count: open });
    };
    return {
      label: t(previewing.isPending ? "imports.preview.working" : "imports.preview.show"),
      onPress: flow.preview,
      isBusy: previewing.isPending,
      disabled: Boolean(waitsFor()),
      note: waitsFor(),
    };
  };

  const { note, ...button } = nextStep();
  return (
    <>
      {note && (
        <Text kind="quiet" aria-live="polite" style={styles.centred}>
          {note}
        </Text>
      )}
      <Button {...button} />
    </>
  );
};
