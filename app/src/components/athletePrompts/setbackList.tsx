import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { describeRefusal } from "../../helpers/describeError";
import { useFormats } from "../../locales/useFormats";
import { inBackground } from "../../state/store";
import { useSignedIn } from "../../state/useSignedIn";
import type { PendingWrite } from "../../storage/formats/outbox";
import { AnswerList } from "../answers/answerList";
import { Banner } from "../banner/banner";
import { Text } from "../text/text";

interface UnsentAnswersProps {
  write: PendingWrite;
}

const UnsentAnswers = ({ write }: UnsentAnswersProps) => {
  const { t } = useTranslation();
  if (write.table === "wellness") return <AnswerList answers={write.payload} />;
  const rating = write.payload;
  return <Text>{"skipped" in rating ? t("setbacks.skipped") : t("setbacks.rating", rating)}</Text>;
};

/** Every save that did not become the server's copy, with the reason, until it is dismissed. */
export const SetbackList = () => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { sync } = useSignedIn();
  return useAtomValue(sync.outboxAtom).setbacks.map((setback) => {
    const dismiss = () => inBackground(sync.dismissSetback(setback.id));
    return setback.kind === "refused" ? (
      <Banner
        key={setback.id}
        icon="alert-circle-outline"
        title={t("setbacks.notSent", { day: formats.day(setback.write.date) })}
        detail={describeRefusal(t, setback)}
        actions={[{ label: t("setbacks.dismiss"), onPress: dismiss }]}
      >
        <UnsentAnswers write={setback.write} />
      </Banner>
    ) : (
      <Banner
        key={setback.id}
        icon="information-circle-outline"
        title={t(`setbacks.${setback.kind}`, { day: formats.day(setback.date) })}
        detail={t(`setbacks.${setback.kind}Detail`)}
        actions={[{ label: t("common.ok"), onPress: dismiss }]}
      />
    );
  });
};
