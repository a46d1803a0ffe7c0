import { useRecords } from "../../state/useRecords";
import { useToday } from "../../state/useToday";
import { CheckInForm } from "./components/form/checkInForm";
import { CheckInResult } from "./components/result/checkInResult";
import { useIsBeingEdited } from "./useDraft";

/** The form until today is answered, then the result. */
const CheckInPage = () => {
  const today = useToday();

  const entry = useRecords().entries.find(({ date }) => date === today);
  const isEditing = useIsBeingEdited(entry);
  return entry && !isEditing ? (
    <CheckInResult entry={entry} />
  ) : (
    <CheckInForm key={today} entry={entry} />
  );
};

export default CheckInPage;
