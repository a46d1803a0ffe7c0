import { groupBody, type Group } from "@athlete-monitor/domain/api/groups";
import type { Member } from "@athlete-monitor/domain/api/teams";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Client } from "../../../../api/client";
import { ErrorBanner } from "../../../../components/banner/errorBanner";
import { Button } from "../../../../components/button/button";
import { ConfirmDialog } from "../../../../components/confirm/confirmDialog";
import { DiscardGuard } from "../../../../components/confirm/discardGuard";
import { FormField } from "../../../../components/form/formField";
import { useCheckedForm } from "../../../../components/form/useCheckedForm";
import { Page } from "../../../../components/page/page";
import { isRefusedAs } from "../../../../helpers/failures";
import { AthleteGrid } from "./athleteGrid";
import { useSaveGroup, type Ticks } from "./useSaveGroup";

interface GroupFormProps {
  title: string;
  /** The group to change, as it now stands. */
  group: Group | undefined;
  groups: Group[];
  athletes: Member[];
  isDone: boolean;
  onDone: () => void;
}

export const GroupForm = ({ title, group, groups, athletes, isDone, onDone }: GroupFormProps) => {
  const { t } = useTranslation();
  const [ticks, setTicks] = useState<Ticks>({});
  const [isDeleting, setIsDeleting] = useState(false);
  const saving = useSaveGroup(group, groups);
  const form = useCheckedForm({
    schema: groupBody,
    defaultValues: { name: group?.name ?? "" },
    save: ({ name }) => saving.mutateAsync({ name, ticks }).then(onDone),
  });

  const isStored = (id: string) => group?.athleteIds.includes(id) ?? false;
  const isTicked = (id: string) => ticks[id] ?? isStored(id);
  const hasChanges =
    form.formState.isDirty || athletes.some(({ userId }) => isTicked(userId) !== isStored(userId));
  const count = athletes.filter(({ userId }) => isTicked(userId)).length;

  const remove = async ({ call }: Client, id: string) => {
    try {
      await call("deleteGroup", { params: { id } });
    } catch (error) {
      // A colleague has already done what the user asked for.
      if (!isRefusedAs(error, "group_gone")) throw error;
    }
    onDone();
  };

  const footer = (
    <>
      <ErrorBanner error={form.failure} />
      <Button label={t("groups.save", { count })} isBusy={form.isBusy} onPress={form.submit} />
    </>
  );
  const deletion = group && {
    icon: "trash-outline" as const,
    label: t("groups.delete"),
    onPress: () => setIsDeleting(true),
  };

  return (
    <Page title={title} hasBack action={deletion} footer={footer}>
      <DiscardGuard hasChanges={hasChanges && !isDone} />
      <FormField
        control={form.control}
        name="name"
        label={t("groups.name")}
        autoComplete="off"
        autoCapitalize="words"
      />
      <AthleteGrid
        athletes={athletes}
        groupId={group?.id}
        groups={groups}
        isTicked={isTicked}
        onToggle={(id) =>
          setTicks((before) => ({ ...before, [id]: !(before[id] ?? isStored(id)) }))
        }
      />
      {group && isDeleting && (
        <ConfirmDialog
          title={t("groups.deleteTitle", { name: group.name })}
          message={t("groups.deleteMessage")}
          label={t("groups.delete")}
          action={(client) => remove(client, group.id)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Page>
  );
};
