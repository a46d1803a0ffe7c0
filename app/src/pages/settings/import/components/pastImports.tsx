import type { PastImport } from "@athlete-monitor/domain/api/imports";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../../components/button/button";
import { ConfirmDialog } from "../../../../components/confirm/confirmDialog";
import { NotLoaded } from "../../../../components/notLoaded/notLoaded";
import { Text } from "../../../../components/text/text";
import { useFormats } from "../../../../locales/useFormats";
import { useServerData } from "../../../../state/network/useServerData";
import { useImportStyles } from "../importPageStyles";
import { addedWords, daysWords, joinParts } from "../words";
import { Step } from "./step";

export const PastImports = ({ onUndone }: { onUndone: () => void }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useImportStyles();
  const query = useServerData("imports");
  const [undoing, setUndoing] = useState<PastImport>();
  if (!query.data) return <NotLoaded query={query} />;
  if (query.data.imports.length === 0) return null;

  const describe = (past: PastImport) =>
    joinParts([addedWords(t, past), daysWords(t, formats, past)]);

  return (
    <Step title={t("imports.past.title")}>
      {query.data.imports.map((past) => (
        <View key={past.id} role="group" aria-label={describe(past)} style={styles.line}>
          <View style={styles.words}>
            <Text kind="strong">{describe(past)}</Text>
            <Text kind="quiet">{joinParts([formats.moment(past.createdAt), past.authorName])}</Text>
          </View>
          {past.isUndone ? (
            <Text kind="quiet">{t("imports.past.undone")}</Text>
          ) : (
            <Button kind="plain" label={t("imports.past.undo")} onPress={() => setUndoing(past)} />
          )}
        </View>
      ))}
      {undoing && (
        <ConfirmDialog
          title={t("imports.past.undoTitle")}
          message={t("imports.past.undoMessage", { added: describe(undoing) })}
          label={t("imports.past.undoLabel")}
          action={(client) =>
            client.call("undoImport", { params: { id: undoing.id } }).then(onUndone)
          }
          onClose={() => setUndoing(undefined)}
        />
      )}
    </Step>
  );
};
