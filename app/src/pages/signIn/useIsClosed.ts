import { useQuery } from "@tanstack/react-query";
import { serverAddressField } from "../../api/serverAddress";
import { quietTransportTo } from "../../state/network/connection";

/** Whether a server is known to take only people with an invite. If it is not, its refusal says so. */
export const useIsClosed = (address: string): boolean => {
  const { data: serverUrl = "" } = serverAddressField.safeParse(address);
  const { data } = useQuery({
    queryKey: ["config", serverUrl],
    queryFn: () => quietTransportTo(serverUrl).call("config"),
    enabled: serverUrl !== "",
    gcTime: 0,
  });
  return data?.newTeams === false;
};
