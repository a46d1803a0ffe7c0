import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../components/emptyState/emptyState";
import { takeUpdate } from "../device/updates";

/** In place of every screen once the app's time zones have run out, since any day could be wrong. */
export const ZonesRunOut = () => {
  const { t } = useTranslation();
  useEffect(takeUpdate, []);
  return <EmptyState title={t("errors.tooOld")} detail={t("errors.tooOldDetail")} />;
};
