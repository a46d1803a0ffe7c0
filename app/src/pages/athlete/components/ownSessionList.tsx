import type { OwnSession } from "@athlete-monitor/domain/api/ownSessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "../../../components/list/section";
import { OwnSessionRow } from "../../../components/ownSession/ownSessionRow";
import { Text } from "../../../components/text/text";
import { useServerData } from "../../../state/network/useServerData";
import type { Season } from "../useAthlete";
import { FirstRows } from "./firstRows";
import { OwnSessionDialog } from "./ownSessionDialog";

interface OwnSessionListProps {
  athleteId: string;
  season: Pick<Season, "from" | "to">;
  /** A former member's records can only be read. */
  canCorrect: boolean;
  /** It stays mounted out of sight, so that an open dialog survives a change of width. */
  isShown: boolean;
}

/** The sessions that the athlete added in the chosen range, newest first. */
export const OwnSessionList = (props: OwnSessionListProps) => {
  const { athleteId, season, canCorrect, isShown } = props;
  const { t } = useTranslation();
  const { data, error } = useServerData("athleteSessions", {
    params: { id: athleteId },
    query: { from: season.from, to: season.to },
  });
  const [opened, setOpened] = useState<OwnSession>();
  const sessions = data?.sessions ?? [];
  const listed = sessions.find(({ id }) => id === opened?.id);
  return (
    <>
      {isShown && error && !data && <Text kind="quiet">{t("ownSessions.notLoaded")}</Text>}
      {isShown && sessions.length > 0 && (
        <Section title={t("ownSessions.athletes", { count: sessions.length })}>
          <FirstRows
            rows={sessions}
            moreLabel={t("sessions.older")}
            draw={(session) => (
              <OwnSessionRow
                key={session.id}
                session={session}
                onPress={canCorrect ? () => setOpened(session) : undefined}
              />
            )}
          />
        </Section>
      )}
      {opened && (
        <OwnSessionDialog
          athleteId={athleteId}
          session={listed ?? opened}
          isListed={listed !== undefined}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
};
