import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { addDays, daysBetween } from "@athlete-monitor/domain/calendar";
import {
  BASELINE_DAYS,
  BASELINE_MIN_ENTRIES,
  baselineBefore,
  usualTotal,
} from "@athlete-monitor/domain/wellness";
import type { TFunction } from "i18next";
import { useAtomValue } from "jotai";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { Button } from "../../../../components/button/button";
import { Card } from "../../../../components/card/card";
import { Icon, type IconName } from "../../../../components/icon/icon";
import { Heading, Text } from "../../../../components/text/text";
import { useRecords } from "../../../../state/athlete/useRecords";
import { useSignedIn } from "../../../../state/account/useSignedIn";
import { pendingCheckInsOn } from "../../../../sync/shownVersions";
import { useEntryEditor } from "../../useEntryEditor";
import { Total } from "../total";
import { useResultStyles } from "./resultStyles";

const compareWithUsual = (t: TFunction, entry: Entry, entries: Entry[]) => {
  const baseline = baselineBefore(entry.date, entries);
  if (!baseline) {
    const recent = entries.filter(({ date }) => daysBetween(date, entry.date) < BASELINE_DAYS);
    // A day is compared with the seven before it, so the eighth check-in is the first with a usual.
    return t("result.noUsual", { count: BASELINE_MIN_ENTRIES + 1 - recent.length });
  }
  const usual = usualTotal(baseline);
  if (entry.total === usual) return t("result.same", { usual });
  const difference = Math.abs(entry.total - usual);
  return t(entry.total > usual ? "result.above" : "result.below", { difference, usual });
};

interface StatusLineProps {
  icon: IconName;
  text: string;
}

const StatusLine = ({ icon, text }: StatusLineProps) => {
  const styles = useResultStyles();
  return (
    <View style={styles.statusLine}>
      <Icon name={icon} size={18} />
      <Text kind="quiet" style={styles.statusText}>
        {text}
      </Text>
    </View>
  );
};

interface ScoreCardProps {
  entry: Entry;
}

export const ScoreCard = ({ entry }: ScoreCardProps) => {
  const { t } = useTranslation();
  const editor = useEntryEditor();
  const styles = useResultStyles();
  const records = useRecords();
  const outbox = useAtomValue(useSignedIn().sync.outboxAtom);
  const isQueued = pendingCheckInsOn(outbox, entry.date).length > 0;
  // Staff often look after the athlete has put the phone away, so yesterday's answer counts too.
  const yesterday = records.entries.find(({ date }) => date === addDays(entry.date, -1));

  // The form that had the focus is gone, so a screen reader needs telling.
  const announcement = useRef(`${t("result.title")} ${entry.total}`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement.current), []);

  return (
    <Card style={styles.scoreCard}>
      <View style={styles.scoreHead}>
        <View>
          <Heading kind="quiet">{t("result.title")}</Heading>
          <Total kind="hero" total={entry.total} />
        </View>
        <Button
          kind="outlined"
          icon="create-outline"
          label={t("result.edit")}
          onPress={() => editor.open(entry)}
          style={styles.edit}
        />
      </View>
      {records.isDownloaded && <Text>{compareWithUsual(t, entry, records.entries)}</Text>}
      <View role="status" style={styles.status}>
        {isQueued && <StatusLine icon="phone-portrait-outline" text={t("result.saved")} />}
        {!isQueued && !entry.seen && <StatusLine icon="checkmark" text={t("result.sent")} />}
        {entry.seen && <StatusLine icon="checkmark-done" text={t("result.seen")} />}
        {!entry.seen && yesterday?.seen && (
          <StatusLine icon="time-outline" text={t("result.seenYesterday")} />
        )}
      </View>
    </Card>
  );
};
