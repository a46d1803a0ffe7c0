import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner/banner";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { isRefusedAs } from "../../../helpers/failures";

interface JoinFailureProps {
  error: unknown;
  onRetry: () => void;
}

/** The code is in no field here, so its refusal has to say what to do. */
export const JoinFailure = ({ error, onRetry }: JoinFailureProps) => {
  const { t } = useTranslation();
  // Trying again cannot help.
  if (isRefusedAs(error, "invite_too_old")) return <ErrorBanner error={error} />;
  if (!isRefusedAs(error, "invalid_code")) return <ErrorBanner error={error} onRetry={onRetry} />;
  return (
    <Banner
      icon="alert-circle-outline"
      title={t("refusals.invalid_code")}
      detail={t("join.dead")}
    />
  );
};
