import { useTranslation } from "react-i18next";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Card } from "../../../components/card/card";
import { DiscardGuard } from "../../../components/confirm/discardGuard";
import { Page } from "../../../components/page/page";
import { Text } from "../../../components/text/text";
import { localFiles } from "../../../device/localFiles";
import { useServerData } from "../../../state/network/useServerData";
import { NO_CHOICES } from "./choices";
import { ColumnsStep } from "./components/columnsStep";
import { FileCard } from "./components/fileCard";
import { MainAction } from "./components/mainAction";
import { NamesStep } from "./components/namesStep";
import { PastImports } from "./components/pastImports";
import { PreviewStep } from "./components/previewStep";
import { Progress } from "./components/progress";
import { DateOrderStep, EndsStep } from "./components/questions";
import { Result } from "./components/result";
import { useImport, type ImportFlow } from "./useImport";

const Steps = ({ flow, onChooseFile }: { flow: ImportFlow; onChooseFile: () => void }) => {
  const { inspection, choices, choose, previewing } = flow;
  const members = useServerData("members").data?.members ?? [];
  const athletes = members.filter(({ role }) => role === "athlete");
  return (
    <>
      <FileCard flow={flow} onChooseFile={onChooseFile} />
      {inspection && inspection.headers.length > 0 && (
        <ColumnsStep
          headers={inspection.headers}
          columns={choices.columns ?? inspection.columns}
          onChange={flow.chooseColumn}
        />
      )}
      {inspection && !flow.problem && (
        <>
          <NamesStep
            names={inspection.names}
            athletes={athletes}
            chosen={choices.athletes}
            onChange={(chosen) => choose({ athletes: chosen })}
          />
          <DateOrderStep inspection={inspection} choices={choices} onChange={choose} />
          <EndsStep inspection={inspection} choices={choices} onChange={choose} />
        </>
      )}
      {previewing.data?.answer && (
        <PreviewStep answer={previewing.data.answer} athletes={athletes} />
      )}
      <ErrorBanner error={previewing.error} onRetry={flow.preview} />
    </>
  );
};

const ImportPage = () => {
  const { t } = useTranslation();
  const flow = useImport();
  const { importing } = flow;
  const chooseFile = () => localFiles?.choose(flow.chooseFile);
  const hasFile = flow.fileName !== undefined;
  const isChoosing = hasFile && !importing.isPending && !importing.isSuccess;

  return (
    <Page
      title={t("imports.title")}
      hasBack
      footer={<MainAction flow={flow} onChooseFile={chooseFile} />}
    >
      {!hasFile && (
        <Card>
          <Text>{t("imports.intro")}</Text>
        </Card>
      )}
      {isChoosing && <Steps flow={flow} onChooseFile={chooseFile} />}
      {importing.isPending && (
        <Card>
          <Progress words={t("imports.working")} />
          <Text kind="quiet">{t("imports.workingDetail")}</Text>
        </Card>
      )}
      {importing.data && <Result answer={importing.data} />}
      {/* A preview from before an undo would still count its days as already there. */}
      {!importing.isPending && <PastImports onUndone={flow.previewing.reset} />}
      <ErrorBanner error={importing.error} />
      <DiscardGuard hasChanges={isChoosing && flow.choices !== NO_CHOICES} />
    </Page>
  );
};

export default ImportPage;
