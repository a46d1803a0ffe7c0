import { useAtomValue } from "jotai";
import { useRecords } from "../../state/useRecords";
import { useSession } from "../../state/useSession";
import { useToday } from "../../state/useToday";
import { CheckInForm } from "./components/form/checkInForm";
import { CheckInResult } from "./components/result/checkInResult";

/** The form until today is answered, then the result. A draft for today means it is being edited. */
const CheckInPage = () => {
  const today = useToday();
  const draft = useAtomValue(useSession().draft.atom);
  const entry = useRecords().entries.find(({ date }) => date === today);
  return entry && draft?.date !== today ? (
    <CheckInResult entry={entry} />
  ) : (
    <CheckInForm key={today} today={today} isEdit={entry !== undefined} />
  );
};

export default CheckInPage;
