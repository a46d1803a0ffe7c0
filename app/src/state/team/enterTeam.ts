import { isRefusedAs } from "../../helpers/failures";
import { refreshMe } from "../account/signedIn";

/** Opens the team's screens after the call that joins or creates it. */
export const enterTeam = async (call: Promise<unknown>): Promise<void> => {
  await call.catch((error: unknown) => {
    // They have joined one meanwhile, as on another device, and it is where they want to go.
    if (!isRefusedAs(error, "already_in_team")) throw error;
  });
  await refreshMe();
};
