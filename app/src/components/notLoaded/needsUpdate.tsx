import { useTranslation } from "react-i18next";
import { EmptyState } from "../emptyState/emptyState";

/** Stands in for something that only a newer release can show. */
export const NeedsUpdate = () => {
  const { t } = useTranslation();
  return <EmptyState title={t("lists.failed")} detail={t("errors.notUnderstood")} />;
};
