import { atom, useAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../banner/banner";

export const hasClosedAccountAtom = atom(false);

/** Closing an account ends its sign-in, so the receipt for the request is shown on Sign-in. */
export const AccountClosedBanner = () => {
  const { t } = useTranslation();
  const [hasClosed, setHasClosed] = useAtom(hasClosedAccountAtom);
  useEffect(() => () => setHasClosed(false), [setHasClosed]);
  if (!hasClosed) return null;
  return (
    <Banner icon="checkmark" title={t("deletion.received")} detail={t("deletion.closedDetail")} />
  );
};
