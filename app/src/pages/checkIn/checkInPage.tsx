import { useRecords } from "../../state/useRecords";
import { useToday } from "../../state/useToday";
import { CheckInForm } from "./components/form/checkInForm";
import { CheckInResult } from "./components/result/checkInResult";
import { useIsDraftOf } from "./useDraft";

/** The form until today is answered, then the result. A draft for today means it is being edited. */
const CheckInPage = () => {
  const today = useToday();

  const entry = useRecords().entries.find(({ date }) => date === today);
  const isEditing = useIsDraftOf(entry?.date);
  return entry && !isEditing ? (
    <CheckInResult entry={entry} />
  ) : (
    <CheckInForm key={today} isEdit={entry !== undefined} />
  );
};

export default CheckInPage;
