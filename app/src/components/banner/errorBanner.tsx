import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "../../helpers/describeError";
import { Unreachable, isTransient } from "../../helpers/failures";
import { Banner } from "./banner";
import { useLoginAction } from "./useLoginAction";

interface ErrorBannerProps {
  error: unknown;
  /** Offered where trying again can help. */
  onRetry?: () => void;
  /** For a fetch that the app tries again by itself. Its error goes when that succeeds. */
  isFetch?: boolean;
}

/** Says that an action was not done, until the action is tried again or this is dismissed. */
export const ErrorBanner = ({ error, onRetry, isFetch }: ErrorBannerProps) => {
  const { t } = useTranslation();
  const logIn = useLoginAction();
  const [dismissed, setDismissed] = useState<unknown>();
  if (!error || error === dismissed) return null;
  if (logIn && error instanceof Unreachable) {
    return <Banner icon={logIn.icon} title={t("sync.loginWanted")} actions={[logIn]} />;
  }
  const action =
    onRetry && isTransient(error)
      ? { label: t("common.retry"), onPress: onRetry }
      : { label: t("common.dismiss"), icon: "close" as const, onPress: () => setDismissed(error) };
  return (
    <Banner
      icon={error instanceof Unreachable ? "cloud-offline-outline" : "alert-circle-outline"}
      title={describeError(t, error)}
      actions={isFetch ? [] : [action]}
    />
  );
};
