import { useEffect } from "react";
import { holdUpdates } from "../../device/updates";
import { useRecords } from "../../state/useRecords";
import { useToday } from "../../state/useToday";
import { CheckInForm } from "./components/form/checkInForm";
import { CheckInResult } from "./components/result/checkInResult";
import { useIsDraftOf } from "./useDraft";

/** The form until today is answered, then the result. A draft for today means it is being edited. */
const CheckInPage = () => {
  const today = useToday();

  const entry = useRecords().entries.find(({ date }) => date === today);
  const isBegun = useIsDraftOf(today);
  // The draft would survive a reload, but the athlete's next tap would not.
  useEffect(() => (isBegun ? holdUpdates() : undefined), [isBegun]);
  return entry && !isBegun ? (
    <CheckInResult entry={entry} />
  ) : (
    <CheckInForm key={today} isEdit={entry !== undefined} />
  );
};

export default CheckInPage;
