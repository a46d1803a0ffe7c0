import type { Member } from "@athlete-monitor/domain/api/teams";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../../components/button/button";
import { Dialog } from "../../../../components/dialog/dialog";
import { useSignedIn } from "../../../../state/account/useSignedIn";
import { RenameDialog } from "./renameDialog";
import { SignInCodeDialog } from "./signInCodeDialog";
import { StandingDialog, type StandingChange } from "./standingDialog";

type Choice = "signInCode" | "rename" | StandingChange;

interface MemberDialogProps {
  member: Member;
  onClose: () => void;
}

/** Offers what can be done for a member. Each choice says what it does before doing it. */
export const MemberDialog = (props: MemberDialogProps) => {
  const { member, onClose } = props;
  const { t } = useTranslation();
  const isOwner = useSignedIn().me.role === "owner";
  const [choice, setChoice] = useState<Choice>();

  if (choice === "signInCode") return <SignInCodeDialog {...props} />;
  if (choice === "rename") return <RenameDialog {...props} />;
  if (choice) return <StandingDialog change={choice} {...props} />;

  const choices: Choice[] =
    member.role === "athlete"
      ? ["signInCode", "rename", "makeStaff", "remove"]
      : [...(isOwner ? (["handOver"] as const) : []), "makeAthlete", "remove"];
  return (
    <Dialog title={member.displayName} onClose={onClose}>
      {choices.map((offered) => (
        <Button
          key={offered}
          kind="outlined"
          label={t(`roster.${offered}.action`)}
          onPress={() => setChoice(offered)}
        />
      ))}
    </Dialog>
  );
};
