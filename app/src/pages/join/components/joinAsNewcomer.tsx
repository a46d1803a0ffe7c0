import { PASSWORD_MIN_LENGTH, newAccountFields } from "@athlete-monitor/domain/api/accounts";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button/button";
import { EmailField } from "../../../components/form/emailField";
import { FormField } from "../../../components/form/formField";
import { NameField } from "../../../components/form/nameField";
import { returnKey } from "../../../components/form/returnKey";
import { useCheckedForm } from "../../../components/form/useCheckedForm";
import { PhoneAppButton } from "../../../components/install/phoneAppButton";
import { signInClientFor } from "../../../state/network/connection";
import { changeInvitation } from "../../../state/team/invitation";
import { signIn } from "../../../state/account/signedIn";
import { InviteFrame, type WayInProps } from "./inviteFrame";
import { JoinFailure } from "./joinFailure";

export const JoinAsNewcomer = ({ invite: { code, serverUrl }, heading }: WayInProps) => {
  const { t } = useTranslation();
  const { control, setFocus, getValues, submit, failure, isBusy } = useCheckedForm({
    schema: newAccountFields,
    defaultValues: { displayName: "", email: "", password: "" },
    save: (account) =>
      signInClientFor(serverUrl).asOneAction(async (call) => {
        const answer = await call("signUp", { body: { ...account, code } });
        changeInvitation({ isAccepted: true });
        await signIn(serverUrl, answer);
      }),
  });

  return (
    <InviteFrame
      footer={
        <>
          <JoinFailure error={failure} onRetry={submit} />
          <Button label={t("join.action")} onPress={submit} isBusy={isBusy} />
        </>
      }
    >
      {heading}
      <NameField
        control={control}
        name="displayName"
        {...returnKey.next(() => setFocus("email"))}
      />
      <EmailField control={control} name="email" {...returnKey.next(() => setFocus("password"))} />
      <FormField
        control={control}
        name="password"
        isPassword
        label={t("signIn.password")}
        hint={t("signIn.passwordHint", { limit: PASSWORD_MIN_LENGTH })}
        autoComplete="new-password"
        {...returnKey.go(submit)}
      />
      <Button
        kind="plain"
        label={t("join.haveAccount")}
        onPress={() => changeInvitation({ signInAs: getValues("email") })}
      />
      <PhoneAppButton kind="plain" link={{ kind: "invite", secret: code }} />
    </InviteFrame>
  );
};
