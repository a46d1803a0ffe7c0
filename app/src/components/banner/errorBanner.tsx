import { useTranslation } from "react-i18next";
import { describeError } from "../../helpers/describeError";
import { Unreachable, isTransient } from "../../helpers/failures";
import { useUntilOver } from "../../state/server/useUntilOver";
import { Banner } from "./banner";
import { useLoginAction } from "./useLoginAction";

interface ErrorBannerProps {
  error: unknown;
  /** Offered where trying again can help. */
  onRetry?: () => void;
}

/** Nothing when there is no error, or once its cause is over. */
export const ErrorBanner = ({ error: latest, onRetry }: ErrorBannerProps) => {
  const { t } = useTranslation();
  const error = useUntilOver(latest);
  const logIn = useLoginAction();
  if (!error) return null;
  if (logIn && error instanceof Unreachable) {
    return <Banner icon={logIn.icon} title={t("sync.loginWanted")} actions={[logIn]} />;
  }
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
