import { inviteCodeField, teamBody } from "@athlete-monitor/domain/api/teams";
import { readLink } from "@athlete-monitor/domain/links";
import { findTimeZone } from "@athlete-monitor/domain/teamDay";
import * as z from "zod";
import { useCheckedForm } from "../../components/form/useCheckedForm";
import { deviceTimeZone } from "../../device/locale";
import { enterTeam } from "../../state/team/enterTeam";
import { useSignedIn } from "../../state/account/useSignedIn";

/** The whole link or message may be pasted in place of its code. */
const codeIn = (typed: string) => {
  const link = readLink(typed);
  return link?.kind === "invite" ? link.secret : typed;
};

const joinSchema = z.object({ code: z.string().transform(codeIn).pipe(inviteCodeField) });

export const useJoinForm = () => {
  const { client } = useSignedIn();
  return useCheckedForm({
    schema: joinSchema,
    defaultValues: { code: "" },
    save: (body) => client.asOneAction((call) => enterTeam(call("joinTeam", { body }))),
  });
};

export const useTeamForm = () => {
  const { client } = useSignedIn();
  return useCheckedForm({
    schema: teamBody,
    defaultValues: { name: "", sport: "", timezone: findTimeZone(deviceTimeZone()) ?? "" },
    save: (body) => client.asOneAction((call) => enterTeam(call("createTeam", { body }))),
  });
};
