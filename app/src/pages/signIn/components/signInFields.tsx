import { PASSWORD_MIN_LENGTH } from "@athlete-monitor/domain/api/accounts";
import { useTranslation } from "react-i18next";
import { EmailField } from "../../../components/form/emailField";
import { FormField } from "../../../components/form/formField";
import { NameField } from "../../../components/form/nameField";
import { returnKey } from "../../../components/form/returnKey";
import { servedFrom } from "../../../device/host";
import type { useSignInForm } from "../useSignInForm";

type SignInFieldsProps = Pick<ReturnType<typeof useSignInForm>, "form" | "mode">;

export const SignInFields = ({ form: { control, setFocus, submit }, mode }: SignInFieldsProps) => {
  const { t } = useTranslation();
  const isNew = mode === "signUp";
  const isLink = mode === "sendLink";
  const isPaste = mode === "paste" || mode === "askCoach" || mode === "needsInvite";
  const thenFocus = (field: Parameters<typeof setFocus>[0]) =>
    returnKey.next(() => setFocus(field));
  const thenSubmit = returnKey.go(submit);

  const serverField = servedFrom === null && (
    <FormField
      control={control}
      name="serverUrl"
      label={t("signIn.server")}
      hint={t(isPaste ? "signIn.serverForCode" : "signIn.serverHint")}
      keyboardType="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...(isPaste ? thenSubmit : thenFocus("email"))}
    />
  );

  if (isPaste) {
    return (
      <>
        <FormField
          key="pasted"
          control={control}
          name="pasted"
          label={t("signIn.linkOrCode")}
          hint={t("signIn.linkOrCodeHint")}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          {...thenSubmit}
        />
        {serverField}
      </>
    );
  }
  return (
    <>
      {serverField}
      <EmailField
        control={control}
        name="email"
        {...(isLink ? thenSubmit : thenFocus("password"))}
      />
      {!isLink && (
        <FormField
          control={control}
          name="password"
          isPassword
          label={t("signIn.password")}
          hint={isNew ? t("signIn.passwordHint", { limit: PASSWORD_MIN_LENGTH }) : undefined}
          autoComplete={isNew ? "new-password" : "current-password"}
          {...(isNew ? thenFocus("displayName") : thenSubmit)}
        />
      )}
      {isNew && <NameField control={control} name="displayName" {...thenSubmit} />}
    </>
  );
};
