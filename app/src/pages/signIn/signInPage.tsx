import { PASSWORD_MIN_LENGTH } from "@athlete-monitor/domain/api/accounts";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { AccountClosedBanner } from "../../components/accountClosed/accountClosedBanner";
import { Banner } from "../../components/banner/banner";
import { ErrorBanner } from "../../components/banner/errorBanner";
import { Button } from "../../components/button/button";
import { FormField } from "../../components/form/formField";
import { Page } from "../../components/page/page";
import { Text } from "../../components/text/text";
import { TopTabs } from "../../components/topTabs/topTabs";
import { servedFrom } from "../../device/host";
import { hasExpiredAtom, hasKeptUnsentAtom } from "../../state/signedIn";
import { useSignInForm } from "./useSignInForm";

const SignInPage = () => {
  const { t } = useTranslation();
  const hasExpired = useAtomValue(hasExpiredAtom);
  const hasKeptUnsent = useAtomValue(hasKeptUnsentAtom);
  const { form, mode, setMode, isLinkSent } = useSignInForm();
  const { control, setFocus, submit } = form;
  const isNew = mode === "signUp";
  const isLink = mode === "sendLink";
  const thenFocus = (field: Parameters<typeof setFocus>[0]) =>
    ({
      returnKeyType: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => setFocus(field),
    }) as const;
  const thenSubmit = { returnKeyType: "go", onSubmitEditing: submit } as const;

  return (
    <Page
      title={t("common.appName")}
      footer={
        <>
          <ErrorBanner error={form.failure} onRetry={submit} />
          {isLinkSent && (
            <Banner
              icon="mail-outline"
              title={t("signIn.linkSent")}
              detail={t("signIn.linkSentDetail")}
            />
          )}
          <Button label={t(`signIn.${mode}`)} onPress={submit} isBusy={form.isBusy} />
        </>
      }
    >
      <AccountClosedBanner />
      {hasExpired ? (
        <Banner
          icon="lock-closed-outline"
          title={t("signIn.expired")}
          detail={hasKeptUnsent ? t("signIn.expiredDetail") : undefined}
        />
      ) : (
        <Text kind="quiet">{t("signIn.pitch")}</Text>
      )}
      <TopTabs
        tabs={(["signIn", "signUp"] as const).map((value) => ({
          value,
          label: t(`signIn.${value}`),
        }))}
        value={isNew ? "signUp" : "signIn"}
        onChange={setMode}
      />
      {servedFrom === null && (
        <FormField
          control={control}
          name="serverUrl"
          label={t("signIn.server")}
          hint={t("signIn.serverHint")}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...thenFocus("email")}
        />
      )}
      <FormField
        control={control}
        name="email"
        label={t("signIn.email")}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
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
      {isNew && (
        <FormField
          control={control}
          name="displayName"
          label={t("signIn.name")}
          autoComplete="name"
          autoCapitalize="words"
          {...thenSubmit}
        />
      )}
      {!isNew && (
        <Button
          kind="plain"
          label={t(isLink ? "signIn.usePassword" : "signIn.useLink")}
          onPress={() => setMode(isLink ? "signIn" : "sendLink")}
        />
      )}
    </Page>
  );
};

export default SignInPage;
