import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorBanner } from "../../../../components/banner/errorBanner";
import { Button } from "../../../../components/button/button";
import { Card } from "../../../../components/card/card";
import { useScrolledIntoView } from "../../../../components/page/reveal";
import { Text } from "../../../../components/text/text";
import { FieldError } from "../../../../components/textField/fieldError";
import { isTransient } from "../../../../helpers/failures";
import { FileNotRead, type ImportFlow } from "../useImport";
import { problemWords } from "../words";
import { Progress } from "./progress";

interface FileCardProps {
  flow: ImportFlow;
  onChooseFile: () => void;
}

export const FileCard = ({ flow, onChooseFile }: FileCardProps) => {
  const { t } = useTranslation();
  const { inspection, inspecting, previewing } = flow;
  const problem = flow.problem ?? previewing.data?.problem;
  const isNotRead = inspecting.error instanceof FileNotRead;
  // A problem that a preview finds would otherwise appear far above the button that asked for it.
  const view = useScrolledIntoView(previewing.data?.problem?.kind);
  return (
    <View ref={view}>
      <Card>
        <View>
          <Text kind="strong">{flow.fileName}</Text>
          {inspection && inspection.rows > 0 && (
            <Text kind="quiet">{t("imports.rows", { count: inspection.rows })}</Text>
          )}
        </View>
        {!inspection && inspecting.isPending && <Progress words={t("imports.reading")} />}
        {problem && <FieldError message={problemWords(t, problem)} />}
        {isNotRead && <FieldError message={t("imports.notRead")} />}
        {!isNotRead && <ErrorBanner error={inspecting.error} />}
        {(Boolean(inspection?.headers.length) || isTransient(inspecting.error)) && (
          <Button kind="outlined" label={t("imports.chooseAnother")} onPress={onChooseFile} />
        )}
      </Card>
    </View>
  );
};
