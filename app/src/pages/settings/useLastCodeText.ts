import type { PasswordReset } from "@athlete-monitor/domain/api/accounts";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../locales/useFormats";

/** Says who made the last sign-in code that opened this account, if one has. */
export const useLastCodeText = (reset: PasswordReset | undefined): string | undefined => {
  const { t } = useTranslation();
  const formats = useFormats();
  if (!reset?.lastCode) return undefined;
  const { madeBy, usedAt } = reset.lastCode;
  const name = madeBy ?? t("lastCode.formerStaff");
  return t("lastCode.used", { name, when: formats.moment(usedAt) });
};
