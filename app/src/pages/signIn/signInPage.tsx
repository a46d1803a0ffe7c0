import { useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { AccountClosedBanner } from "./components/accountClosedBanner";
import { Banner } from "../../components/banner/banner";
import { ErrorBanner } from "../../components/banner/errorBanner";
import { Button } from "../../components/button/button";
import { HomeScreenSteps, isInstallAskedAtom } from "../../components/install/homeScreenSteps";
import { Page } from "../../components/page/page";
import { Text } from "../../components/text/text";
import { TopTabs } from "../../components/topTabs/topTabs";
import { changeInvitation, invitationAtom } from "../../state/team/invitation";
import { hasExpiredAtom, hasKeptUnsentAtom } from "../../state/account/signedIn";
import { SignInFields } from "./components/signInFields";
import { useSignInForm, type Mode } from "./useSignInForm";

const SignInPage = () => {
  const { t } = useTranslation();
  const hasExpired = useAtomValue(hasExpiredAtom);
  const hasKeptUnsent = useAtomValue(hasKeptUnsentAtom);
  const isInvited = useAtomValue(invitationAtom)?.signInAs !== undefined;
  const [isInstallAsked, setIsInstallAsked] = useAtom(isInstallAskedAtom);
  const { form, mode, setMode, isLinkSent, forgotten } = useSignInForm();
  const isNew = mode === "signUp" || mode === "needsInvite";
  const showsSteps = mode === "signUp" && isInstallAsked;
  // A new account belongs on the invite's own form, which joins the team too.
  const chooseTab = (tab: Mode) =>
    tab === "signUp" && isInvited ? changeInvitation({ signInAs: undefined }) : setMode(tab);
  const wayTo = (next: Mode, label: string) => (
    <Button kind="plain" label={label} onPress={() => setMode(next)} />
  );

  return (
    <Page
      title={t("common.appName")}
      footer={
        !showsSteps && (
          <>
            {form.failure ? (
              <ErrorBanner error={form.failure} onRetry={form.submit} />
            ) : (
              <ErrorBanner error={forgotten.error} onRetry={forgotten.start} />
            )}
            {isLinkSent && (
              <Banner
                icon="mail-outline"
                title={t("signIn.linkSent")}
                detail={t("signIn.linkSentDetail")}
              />
            )}
            <Button label={t(`signIn.${mode}`)} onPress={form.submit} isBusy={form.isBusy} />
          </>
        )
      }
    >
      <AccountClosedBanner />
      {hasExpired ? (
        <Banner
          icon="lock-closed-outline"
          title={t("signIn.expired")}
          detail={[hasKeptUnsent && t("signIn.expiredDetail"), t("signIn.expiredWayBack")]
            .filter(Boolean)
            .join(" ")}
        />
      ) : (
        <Text kind="quiet">{t(isInvited ? "signIn.thenJoin" : "signIn.pitch")}</Text>
      )}
      <TopTabs
        tabs={(["signIn", "signUp"] as const).map((value) => ({
          value,
          label: t(`signIn.${value}`),
        }))}
        value={isNew ? "signUp" : "signIn"}
        onChange={chooseTab}
      />
      {mode === "askCoach" && <Text role="status">{t("signIn.askCoachDetail")}</Text>}
      {mode === "needsInvite" && <Text role="status">{t("signIn.needsInviteDetail")}</Text>}
      {showsSteps ? (
        <>
          <Text>{t("install.why")}</Text>
          <HomeScreenSteps lastStep={t("install.thenSignUp")} />
          <Button kind="plain" label={t("install.skip")} onPress={() => setIsInstallAsked(false)} />
        </>
      ) : (
        <SignInFields form={form} mode={mode} />
      )}
      {mode === "signIn" && (
        <Button
          kind="plain"
          label={t("signIn.forgot")}
          isBusy={forgotten.isBusy}
          onPress={forgotten.start}
        />
      )}
      {(mode === "signIn" || mode === "sendLink") && wayTo("paste", t("signIn.usePaste"))}
      {mode !== "signIn" && !isNew && wayTo("signIn", t("signIn.usePassword"))}
    </Page>
  );
};

export default SignInPage;
