import { profileBody } from "@athlete-monitor/domain/api/accounts";
import type { Member } from "@athlete-monitor/domain/api/teams";
import { withoutTag } from "@athlete-monitor/domain/names";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "../../../../components/form/formDialog";
import { FormField } from "../../../../components/form/formField";
import { isRefusedAs } from "../../../../helpers/failures";
import { useServerAction } from "../../../../state/network/useServerData";
import { useSharedForm } from "../../team/useSharedForm";

interface RenameDialogProps {
  member: Member;
  onClose: () => void;
}

const nameOf = ({ userId, displayName }: Member) => withoutTag(userId, displayName);

/** A save stops once if someone else has changed the name since the form opened, and says to what. */
export const RenameDialog = ({ member, onClose }: RenameDialogProps) => {
  const { t } = useTranslation();
  const { userId } = member;
  const [openedOn] = useState(nameOf(member));
  const [newerName, setNewerName] = useState<string>();

  const rename = useServerAction(async ({ call }, displayName: string) => {
    const body = { displayName, basedOn: newerName ?? openedOn };
    try {
      await call("renameAthlete", { params: { userId }, body });
    } catch (error) {
      if (isRefusedAs(error, "name_changed")) {
        const current = (await call("members")).members.find((other) => other.userId === userId);
        setNewerName(current && nameOf(current));
      }
      throw error;
    }
  });
  const form = useSharedForm({
    schema: profileBody,
    stored: { displayName: nameOf(member) },
    save: async ({ displayName }) => displayName && rename.mutateAsync(displayName),
    onDone: onClose,
  });

  const isHeldBack = isRefusedAs(form.failure, "name_changed");
  return (
    <FormDialog
      title={t("roster.rename.title")}
      message={t("roster.rename.message")}
      label={t("settings.save")}
      form={isHeldBack ? { ...form, failure: undefined } : form}
      conflict={isHeldBack ? t("roster.rename.conflict", { name: newerName }) : undefined}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="displayName"
        label={t("settings.name")}
        autoComplete="off"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
};
