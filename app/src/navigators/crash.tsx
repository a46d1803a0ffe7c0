import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button } from "../components/button/button";
import { EmptyState } from "../components/emptyState/emptyState";
import { describeError } from "../helpers/describeError";

/** In place of a screen, or of the whole app, that has failed. */
export const Crash = ({ error, resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation();
  return (
    <EmptyState title={t("errors.crashed")} detail={describeError(t, error)}>
      <Button label={t("common.retry")} onPress={resetErrorBoundary} />
    </EmptyState>
  );
};
