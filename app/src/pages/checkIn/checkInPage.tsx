import { answeredOn } from "@athlete-monitor/domain/answered";
import { useEffect } from "react";
import { holdUpdates } from "../../device/updates";
import { useRecords } from "../../state/athlete/useRecords";
import { useToday } from "../../state/team/useToday";
import { CheckInForm } from "./components/form/checkInForm";
import { CheckInResult } from "./components/result/checkInResult";
import { useIsBeingEdited, useIsDraftOf } from "./useDraft";

/** The form until today is answered, then the result. */
const CheckInPage = () => {
  const today = useToday();

  const entry = answeredOn(useRecords().entries, today);
  const isBegun = useIsDraftOf(today);
  // The draft would survive a reload, but the athlete's next tap would not.
  useEffect(() => (isBegun ? holdUpdates() : undefined), [isBegun]);
  const isEditing = useIsBeingEdited(entry);
  return entry && !isEditing ? (
    <CheckInResult entry={entry} />
  ) : (
    <CheckInForm key={today} entry={entry} />
  );
};

export default CheckInPage;
