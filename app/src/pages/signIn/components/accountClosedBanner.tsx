import { useAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { hasClosedAccountAtom } from "../../../state/account/closeAccount";
import { Banner } from "../../../components/banner/banner";

export const AccountClosedBanner = () => {
  const { t } = useTranslation();
  const [hasClosed, setHasClosed] = useAtom(hasClosedAccountAtom);
  useEffect(() => () => setHasClosed(false), [setHasClosed]);
  if (!hasClosed) return null;
  return (
    <Banner icon="checkmark" title={t("deletion.received")} detail={t("deletion.closedDetail")} />
  );
};
