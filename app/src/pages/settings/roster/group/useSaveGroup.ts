import type { Group, NamedGroup } from "@athlete-monitor/domain/api/groups";
import { useRef, useState } from "react";
import type { Client } from "../../../../api/client";
import { isRefusedAs, isTransient } from "../../../../helpers/failures";
import { useServerAction } from "../../../../state/network/useServerData";

/** Whether each athlete whom the user has tapped is to be in the group. */
export type Ticks = Record<string, boolean>;

interface GroupEdit {
  name: string;
  ticks: Ticks;
}

/** Sends only what the user touched. Without `shown`, makes one group however often it is called. */
export const useSaveGroup = (shown: Group | undefined, groups: Group[]) => {
  const target = useRef<NamedGroup>(shown);
  const [earlierIds] = useState(() => groups.map(({ id }) => id));
  const unansweredNames = useRef<string[]>([]);
  const hasSentRename = useRef(false);

  // A try whose reply was lost may have made the group, under the name that was typed then.
  const create = async ({ call }: Client, name: string) => {
    const tried = unansweredNames.current;
    const made = (tried.length > 0 ? (await call("groups")).groups : []).find(
      (group) => tried.includes(group.name) && !earlierIds.includes(group.id),
    );
    if (made) return made;
    try {
      return await call("createGroup", { body: { name } });
    } catch (error) {
      if (isTransient(error)) tried.push(name);
      throw error;
    }
  };

  return useServerAction(async (client, { name, ticks }: GroupEdit) => {
    const group = (target.current ??= await create(client, name));
    // A rename whose reply was lost may have been received, so going back to the old name is sent.
    hasSentRename.current ||= name !== group.name;
    const tapped = Object.keys(ticks);
    if (!hasSentRename.current && tapped.length === 0) return;
    const body = {
      name: hasSentRename.current ? name : undefined,
      addAthleteIds: tapped.filter((id) => ticks[id]),
      removeAthleteIds: tapped.filter((id) => !ticks[id]),
    };
    try {
      await client.call("changeGroup", { params: { id: group.id }, body });
    } catch (error) {
      // A new group that a colleague deleted half made is made afresh by the next save.
      if (!shown && isRefusedAs(error, "group_gone")) target.current = undefined;
      throw error;
    }
  });
};
