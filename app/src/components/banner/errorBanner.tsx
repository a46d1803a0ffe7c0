import { useTranslation } from "react-i18next";
import { describeError } from "../../helpers/describeError";
import { Unreachable, isTransient } from "../../helpers/failures";
import { Banner } from "./banner";

interface ErrorBannerProps {
  error: unknown;
  /** Offered where trying again can help. */
  onRetry?: () => void;
}

/** Nothing when there is no error. */
export const ErrorBanner = ({ error, onRetry }: ErrorBannerProps) => {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      icon={error instanceof Unreachable ? "cloud-offline-outline" : "alert-circle-outline"}
      title={describeError(t, error)}
      actions={
        onRetry && isTransient(error) ? [{ label: t("common.retry"), onPress: onRetry }] : []
      }
    />
  );
};
