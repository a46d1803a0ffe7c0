import { joinAnswer, joinBody, teamBody, teamSchema } from "@athlete-monitor/domain/api/teams";
import { findTimeZone } from "@athlete-monitor/domain/teamDay";
import type { Call } from "../../api/transport";
import { useCheckedForm } from "../../components/form/useCheckedForm";
import { deviceTimeZone } from "../../device/locale";
import { Refusal } from "../../helpers/failures";
import { refreshMe } from "../../state/session";
import { useSession } from "../../state/useSession";

const useEnterTeam = () => {
  const { client } = useSession();
  return async (call: Call<unknown>) => {
    await client.call(call).catch((error: unknown) => {
      // An earlier try went through and its reply was lost.
      if (!(error instanceof Refusal && error.code === "already_in_team")) throw error;
    });
    await refreshMe();
  };
};

export const useJoinForm = () => {
  const enterTeam = useEnterTeam();
  return useCheckedForm({
    schema: joinBody,
    defaultValues: { code: "" },
    save: (body) => enterTeam({ method: "POST", path: "/join", body, answer: joinAnswer }),
  });
};

export const useTeamForm = () => {
  const enterTeam = useEnterTeam();
  return useCheckedForm({
    schema: teamBody,
    defaultValues: { name: "", sport: "", timezone: findTimeZone(deviceTimeZone()) ?? "" },
    save: (body) => enterTeam({ method: "POST", path: "/teams", body, answer: teamSchema }),
  });
};
