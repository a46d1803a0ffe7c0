import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { isRefusedAs, isTransient } from "../../helpers/failures";
import { transportTo } from "../../state/network/connection";
import { RETRY_MS } from "../../state/network/recovery";

export interface Invite {
  code: string;
  serverUrl: string;
}

/** Where an invite leads. Asked as nobody, so that no token goes to a server that a link names. */
export const useInvitePreview = ({ code, serverUrl }: Invite) => {
  const { data, error } = useQuery({
    queryKey: ["previewInvite", serverUrl, code],
    queryFn: () => transportTo(serverUrl).call("previewInvite", { body: { code } }),
    // Never again once it is known: this person's own joining may use the code up.
    staleTime: "static",
    gcTime: 0,
    // By itself, as nothing else retries while nobody is signed in.
    refetchInterval: ({ state }) => {
      if (!isTransient(state.error)) return false;
      return isRefusedAs(state.error, "too_many_attempts") ? MINUTE_MS : RETRY_MS;
    },
  });
  // A new try and a sign-in both empty the query, and the form must stay through them.
  const [last, setLast] = useState({ data, error });
  const isNews = !last.data && (data ?? error) && (data !== last.data || error !== last.error);
  if (isNews) setLast({ data, error });
  return {
    preview: last.data,
    error: last.error,
    isLoading: !last.data && !last.error,
    isDead: isRefusedAs(last.error, "invalid_code", "invalid_request"),
  };
};
