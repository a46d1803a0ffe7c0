import { useAtomValue } from "jotai";
import { invitationAtom } from "../../state/team/invitation";
import { InviteScreen } from "./components/inviteScreen";

const JoinPage = () => {
  const { code, serverUrl } = useAtomValue(invitationAtom) ?? {};
  if (!code || !serverUrl) return null;
  return <InviteScreen key={`${serverUrl} ${code}`} invite={{ code, serverUrl }} />;
};

export default JoinPage;
