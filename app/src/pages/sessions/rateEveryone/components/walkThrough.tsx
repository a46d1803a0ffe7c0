import { useNavigation } from "@react-navigation/native";
import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import { useSpokenOnIos } from "../../../../components/banner/useSpokenOnIos";
import { Dialog } from "../../../../components/dialog/dialog";
import { Section } from "../../../../components/list/section";
import { Page } from "../../../../components/page/page";
import { standingWords } from "../../../../components/rating/ratingWords";
import { Heading, Text } from "../../../../components/text/text";
import { describeError } from "../../../../helpers/describeError";
import type { ShownLoad, ShownSession } from "../../../../sync/staff/shownSessions";
import { LoadRows } from "../../components/loadRows";
import { someNames } from "../../someNames";
import { useRateEveryoneStyles } from "../rateEveryoneStyles";
import { useTaps } from "../useTaps";
import { useWalk } from "../useWalk";
import { MinutesDialog } from "./minutesDialog";
import { Pad, type PadKey } from "./pad";
import { TapOutcome } from "./tapOutcome";

/** In a lower window, as on a phone held sideways, the keys scroll with the name. */
const HEIGHT_TO_PIN = 480;

export const WalkThrough = ({ session }: { session: ShownSession }) => {
  const { t } = useTranslation();
  const styles = useRateEveryoneStyles();
  const navigation = useNavigation();
  const { loads } = session;
  const walk = useWalk(loads);
  const { current } = walk;
  const { taps, save, forgetFailures } = useTaps(session);
  const [opened, setOpened] = useState<"names" | "minutes">();
  // Changed minutes belong to one athlete's turn.
  const [changed, setChanged] = useState<{ load: ShownLoad; minutes: number }>();
  const isPinned = useWindowDimensions().height >= HEIGHT_TO_PIN;
  useSpokenOnIos(current?.displayName);

  const usualMinutes = current?.status === "rated" ? current.minutes : session.plannedMinutes;
  const minutes = changed && changed.load === current ? changed.minutes : usualMinutes;
  const failed = taps.filter(({ outcome }) => outcome === "failed");
  const [firstFailed] = failed;
  const standing = loads.find(({ id }) => id === current?.id);
  const savingIds = taps.filter(({ outcome }) => outcome === "saving").map(({ load }) => load.id);
  const unrated = loads.filter(({ id, status }) => status === "pending" && !savingIds.includes(id));

  const act = (key: PadKey) => {
    if (key === "done") return navigation.goBack();
    if (key === "previous") return walk.back();
    if (key === "minutes") return setOpened("minutes");
    if (current && key !== "skip") {
      save(current, key === "absent" ? { skipped: true } : { rpe: key, minutes });
    }
    setChanged(undefined);
    walk.next();
  };
  // The pad keeps one handler, so that a new name does not draw its keys again.
  const latestAct = useRef(act);
  useLayoutEffect(() => void (latestAct.current = act));
  const onKey = useCallback((key: PadKey) => latestAct.current(key), []);

  const progress = t("rateEveryone.progress", {
    done: loads.length - unrated.length,
    all: loads.length,
  });
  const stateOf = (load: ShownLoad | undefined) => {
    if (!load) return t("sessions.takenOut");
    return load.status === "pending" ? progress : standingWords(t, load);
  };
  const ending =
    unrated.length === 0
      ? t("rateEveryone.allDone")
      : t("rateEveryone.left", { count: unrated.length });

  const close = () => setOpened(undefined);
  const pad = (
    <Pad
      minutes={minutes}
      isAtEnd={!current}
      canRate={standing !== undefined}
      canGoBack={walk.canGoBack}
      onKey={onKey}
    />
  );

  return (
    <Page
      title={t("rateEveryone.title")}
      hasBack
      action={{ icon: "list", label: t("rateEveryone.choose"), onPress: () => setOpened("names") }}
      footer={isPinned && pad}
    >
      {/* The name comes first, so that it is the last thing that banners cover. */}
      <View style={styles.who}>
        <Heading kind="large" aria-live="polite" style={styles.centred}>
          {current?.displayName ?? ending}
        </Heading>
        <Text style={styles.centred}>{current ? stateOf(standing) : progress}</Text>
        <TapOutcome last={taps.at(-1)} loads={loads} hint={current && t("rateEveryone.hint")} />
      </View>
      {!current && unrated.length > 0 && (
        <Section title={t("rateEveryone.skipped")} footnote={t("rateEveryone.tapToRate")}>
          <LoadRows loads={unrated} onPress={walk.jumpTo} />
        </Section>
      )}
      {!isPinned && pad}
      {opened === "minutes" && current && (
        <MinutesDialog
          name={current.displayName}
          minutes={minutes}
          onChoose={(chosen) => {
            setChanged({ load: current, minutes: chosen });
            close();
          }}
          onClose={close}
        />
      )}
      {opened === "names" && (
        <Dialog title={t("rateEveryone.choose")} onClose={close}>
          <View>
            <LoadRows
              loads={loads}
              onPress={(load) => {
                walk.jumpTo(load);
                close();
              }}
            />
          </View>
        </Dialog>
      )}
      {firstFailed && (
        <Dialog
          title={someNames(failed.map(({ load }) => load))}
          message={describeError(t, firstFailed.error)}
          closeLabel={t("common.ok")}
          onClose={() => {
            const { load, rating } = firstFailed;
            forgetFailures();
            walk.jumpTo(load);
            if ("minutes" in rating) setChanged({ load, minutes: rating.minutes });
          }}
        />
      )}
    </Page>
  );
};
