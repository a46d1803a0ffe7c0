import { TEXT_LIMITS } from "@athlete-monitor/domain/api/fields";
import { replyForm } from "@athlete-monitor/domain/api/flags";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormats } from "../../../locales/useFormats";
import { useServerData } from "../../../state/network/useServerData";
import { useToday } from "../../../state/team/useToday";
import { AnswerList } from "../../answers/answerList";
import { Touchable } from "../../button/touchable";
import { FlagLines } from "../flagLines/flagLines";
import { FormDialog } from "../../form/formDialog";
import { FormField } from "../../form/formField";
import { useCheckedForm } from "../../form/useCheckedForm";
import { Text } from "../../text/text";
import { useCardActionsStyles } from "./cardActionsStyles";
import { ReplyLine } from "./staffLines";
import { useCardAsRead, type CardDialogProps } from "./useCardAsRead";

export const ReplyDialog = (props: CardDialogProps) => {
  const { t } = useTranslation();
  const styles = useCardActionsStyles();
  const formats = useFormats();
  const today = useToday();
  const { card, outdated, save } = useCardAsRead(props);
  const { athleteId: id, version, lastCheckIn, entry } = card;
  const standing = lastCheckIn?.reply;
  const recent = useServerData("recentReplies").data?.replies ?? [];
  const form = useCheckedForm({
    schema: replyForm,
    defaultValues: { reply: "" },
    save: ({ reply }) =>
      save((client) =>
        client.call("markCard", {
          params: { id },
          body: { version, reply, basedOn: standing?.at ?? null },
        }),
      ),
  });
  const typed = form.watch("reply").trim();
  const isOwnWords = typed !== "" && !recent.includes(typed);
  const hasNewAnswers = outdated !== undefined && outdated.version !== version;

  return (
    <FormDialog
      title={t("replying.title", { name: card.displayName })}
      label={t(standing ? "replying.replace" : "replying.send")}
      form={{ ...form, hasChanges: isOwnWords }}
      conflict={outdated && t(hasNewAnswers ? "replying.cardChanged" : "replying.replyChanged")}
      onClose={props.onClose}
    >
      {lastCheckIn && lastCheckIn.date !== today && (
        <Text kind="quiet">{t("replying.toEarlier", { day: formats.day(lastCheckIn.date) })}</Text>
      )}
      {(card.flags.length > 0 || standing) && (
        <View style={styles.context}>
          <FlagLines flags={card.flags} today={today} />
          {standing && <ReplyLine reply={standing} />}
        </View>
      )}
      {hasNewAnswers && entry && <AnswerList answers={entry} />}
      <FormField
        multiline
        control={form.control}
        name="reply"
        label={t("replying.label")}
        hint={t("replying.audience")}
        limit={TEXT_LIMITS.reply}
        returnKeyType="send"
        submitBehavior="submit"
        // A browser knows only this older name for it.
        blurOnSubmit
        onSubmitEditing={form.submit}
      />
      {recent.length > 0 && (
        <View style={styles.block}>
          <Text kind="quiet">{t("replying.recent")}</Text>
          {recent.map((text) => (
            <Touchable
              key={text}
              style={styles.recent}
              onPress={() =>
                // It follows words of one's own, which a stray tap must not wipe.
                form.setValue("reply", isOwnWords ? `${typed} ${text}` : text, {
                  shouldValidate: true,
                })
              }
            >
              <Text numberOfLines={2}>{text}</Text>
            </Touchable>
          ))}
        </View>
      )}
    </FormDialog>
  );
};
