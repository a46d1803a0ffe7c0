import { useServerData } from "./useServerData";
import { useSignedIn } from "../account/useSignedIn";

/** Where other people reach the server, which need not be where this device does. */
export const usePublicAddress = () => {
  const { serverUrl } = useSignedIn();
  const query = useServerData("config");
  return { query, address: query.data && (query.data.publicUrl ?? serverUrl) };
};
