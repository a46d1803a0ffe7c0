import { useTranslation } from "react-i18next";
import { isolate } from "../../helpers/direction";
import { useSignedIn } from "../../state/account/useSignedIn";

/** More names than this would not fit the top of the form. */
const MOST_NAMED = 3;

/** "All staff can read this: Ana, Bo and 10 more." */
export const useWhoReads = (): string => {
  const { t } = useTranslation();
  const names = useSignedIn().me.staffNames.map(isolate);
  // An account that an earlier release stored has no names until the server is reached.
  if (names.length === 0) return t("readers.unnamed");
  if (names.length === 1) return t("readers.named", { names: names[0] });
  const fits = names.length <= MOST_NAMED;
  const first = names.slice(0, fits ? -1 : MOST_NAMED - 1);
  const last = fits ? names.at(-1) : t("readers.more", { count: names.length - first.length });
  return t("readers.named", { names: t("readers.and", { first: first.join(", "), last }) });
};
