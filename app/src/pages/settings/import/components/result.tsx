import type { ImportAnswer } from "@athlete-monitor/domain/api/imports";
import { useTranslation } from "react-i18next";
import { Card } from "../../../../components/card/card";
import { Heading, Text } from "../../../../components/text/text";
import { useFormats } from "../../../../locales/useFormats";
import { useServerData } from "../../../../state/network/useServerData";
import { addedWords, daysWords, joinParts } from "../words";

export const Result = ({ answer }: { answer: ImportAnswer }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const added = addedWords(t, answer);
  const past = useServerData("imports").data?.imports.find(({ id }) => id === answer.id);
  if (past?.isUndone) return null;
  return (
    <Card role="alert">
      {added !== "" && <Heading kind="title">{t("imports.done")}</Heading>}
      <Text>{joinParts([added, daysWords(t, formats, answer)]) || t("imports.doneNothing")}</Text>
    </Card>
  );
};
