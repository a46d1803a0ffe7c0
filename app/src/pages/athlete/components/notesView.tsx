import { TEXT_LIMITS } from "@athlete-monitor/domain/api/fields";
import { noteBody, type Note } from "@athlete-monitor/domain/api/monitoring";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Button } from "../../../components/button/button";
import { IconButton } from "../../../components/button/iconButton";
import { Card } from "../../../components/card/card";
import { ConfirmDialog } from "../../../components/confirm/confirmDialog";
import { DiscardGuard } from "../../../components/confirm/discardGuard";
import { FormField } from "../../../components/form/formField";
import { useCheckedForm } from "../../../components/form/useCheckedForm";
import { NotLoaded } from "../../../components/notLoaded/notLoaded";
import { Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useServerAction } from "../../../state/network/useServerData";
import { useAthleteStyles } from "../athletePageStyles";
import { useNotes } from "../useNotes";

interface NotesViewProps {
  athleteId: string;
  /** Nothing else is on the screen, so saving has its one filled button. */
  isMainAction: boolean;
}

export const NotesView = ({ athleteId, isMainAction }: NotesViewProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const formats = useFormats();
  const params = { id: athleteId };
  const query = useNotes(athleteId);
  const [deleting, setDeleting] = useState<Note>();
  const add = useServerAction((client, body: { text: string }) =>
    client.call("addNote", { params, body }),
  );
  const form = useCheckedForm({
    schema: noteBody,
    defaultValues: { text: "" },
    save: async (body): Promise<void> => {
      await add.mutateAsync(body);
      // On a slow link, more may have been typed since.
      if (form.getValues("text").trim() === body.text) form.reset();
    },
  });
  const notes = query.data;

  return (
    <>
      <DiscardGuard hasChanges={form.watch("text").trim() !== ""} />
      <FormField
        multiline
        control={form.control}
        name="text"
        label={t("notes.label")}
        hint={t("notes.audience")}
        limit={TEXT_LIMITS.note}
      />
      <ErrorBanner error={form.failure} />
      <Button
        kind={isMainAction ? "filled" : "outlined"}
        label={t("notes.save")}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
      {!notes && <NotLoaded query={query} />}
      {notes?.length === 0 && <Text kind="quiet">{t("notes.empty")}</Text>}
      {notes?.map((note) => (
        <Card key={note.id}>
          <View style={styles.byline}>
            <Text kind="quiet" style={styles.author}>
              {`${note.authorName ?? t("notes.formerAuthor")} · ${formats.moment(note.createdAt)}`}
            </Text>
            <IconButton
              icon="trash-outline"
              label={t("notes.delete")}
              onPress={() => setDeleting(note)}
            />
          </View>
          <Text selectable>{note.text}</Text>
        </Card>
      ))}
      {query.hasNextPage && (
        <Button
          kind="outlined"
          label={t("notes.older")}
          isBusy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {deleting && (
        <ConfirmDialog
          title={t("notes.deleteTitle")}
          message={t("notes.deleteMessage", { time: formats.moment(deleting.createdAt) })}
          label={t("notes.delete")}
          action={(client) => client.call("deleteNote", { params: { id: deleting.id } })}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </>
  );
};
