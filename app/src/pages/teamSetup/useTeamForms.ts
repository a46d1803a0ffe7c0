import { joinBody, teamBody } from "@athlete-monitor/domain/api/teams";
import { findTimeZone } from "@athlete-monitor/domain/teamDay";
import { useCheckedForm } from "../../components/form/useCheckedForm";
import { deviceTimeZone } from "../../device/locale";
import { Refusal } from "../../helpers/failures";
import { refreshMe } from "../../state/signedIn";
import { useSignedIn } from "../../state/useSignedIn";

const enterTeam = async (call: Promise<unknown>) => {
  await call.catch((error: unknown) => {
    // They have joined one meanwhile, as on another device, and it is where they want to go.
    if (!(error instanceof Refusal && error.code === "already_in_team")) throw error;
  });
  await refreshMe();
};

export const useJoinForm = () => {
  const { client } = useSignedIn();
  return useCheckedForm({
    schema: joinBody,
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
