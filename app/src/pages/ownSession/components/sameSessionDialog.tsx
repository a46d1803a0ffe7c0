import type { OwnSession } from "@athlete-monitor/domain/api/ownSessions";
import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button/button";
import { Dialog } from "../../../components/dialog/dialog";
import { ownWords, useOwnSessionName } from "../../../components/ownSession/ownSessionRow";
import type { OwnSessionValues } from "../../../components/ownSession/useOwnSessionForm";
import { givenWords, standingWords } from "../../../components/rating/ratingWords";
import { sessionTitle } from "../../../components/rating/sessionTitle";
import { useSessionName } from "../../../components/rating/useSessionName";
import { Text } from "../../../components/text/text";
import { hasValues } from "../../../helpers/hasValues";
import type { Records } from "../../../storage/formats/records";

/** The athlete's other sessions of the same type on the same day. */
export const sessionsLike = (
  { loads, ownSessions }: Records,
  { id, ...facts }: Pick<OwnSession, "id" | "date" | "type">,
) => ({
  waiting: loads.filter((load) => hasValues(load, { ...facts, status: "pending" })),
  rated: loads.filter((load) => hasValues(load, { ...facts, status: "rated" })),
  own: ownSessions.filter((other) => other.id !== id && hasValues(other, facts)),
});

interface SameSessionDialogProps extends ReturnType<typeof sessionsLike> {
  values: OwnSessionValues;
  onRate: (load: OwnLoad) => void;
  onAdd: () => void;
  onClose: () => void;
}

/** Asks before a session that may be known already is counted a second time. */
export const SameSessionDialog = (props: SameSessionDialogProps) => {
  const { waiting, rated, own, values, onRate, onAdd, onClose } = props;
  const { t } = useTranslation();
  const nameOf = useSessionName();
  const ownNameOf = useOwnSessionName();
  const isOffered = waiting.length > 0;
  const counted = [
    ...rated.map((load) => ({
      id: load.id,
      session: nameOf(load),
      rating: standingWords(t, load),
    })),
    ...own.map((other) => ({
      id: other.id,
      session: ownNameOf(other),
      rating: ownWords(t, other),
    })),
  ];
  const offer = { session: ownNameOf(values), rating: givenWords(t, values) };
  return (
    <Dialog
      title={t(isOffered ? "ownSessions.offerTitle" : "ownSessions.againTitle")}
      message={isOffered ? t("ownSessions.offer", offer) : undefined}
      onClose={onClose}
    >
      {counted.map(({ id, session, rating }) => (
        <Text key={id}>{t("ownSessions.alreadyRated", { session, rating })}</Text>
      ))}
      {waiting.map((load) => (
        <Button
          key={load.id}
          label={t("ownSessions.rateThat", { session: sessionTitle(t, load) })}
          onPress={() => onRate(load)}
        />
      ))}
      <Button kind="outlined" label={t("ownSessions.addAnother")} onPress={onAdd} />
    </Dialog>
  );
};
