import type { exportQuery } from "@athlete-monitor/domain/api/privacy";
import { pathOf } from "@athlete-monitor/domain/api/request";
import { useFocusEffect } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useCallback, useRef } from "react";
import type * as z from "zod";
import { saveDownload } from "../../device/files";
import { isTransient } from "../../helpers/failures";
import { preferences } from "../../state/preferences";
import { RETRY_MS } from "../../state/network/recovery";
import { refreshMe } from "../../state/account/signedIn";
import { useSignedIn } from "../../state/account/useSignedIn";
import { useToday } from "../../state/team/useToday";

type Request = Pick<z.output<typeof exportQuery>, "kind">;

/** The latest file asked for is tried again until it comes, or the user cancels or leaves. */
export const useExport = () => {
  const { client, serverUrl } = useSignedIn();
  const today = useToday();
  const wanted = useRef<Request>(null);
  const { mutate, reset, isPending, variables, failureReason, error } = useMutation({
    mutationFn: async (request: Request) => {
      if (request !== wanted.current) return;
      // A download cannot renew its token, and any call does.
      await refreshMe();
      const { kind } = request;
      const { language } = preferences.get();
      await saveDownload({
        url: serverUrl + pathOf("exportCsv", { query: { kind, language } }),
        accessToken: await client.accessToken(),
        fileName: `athlete-monitor-${kind}-${today}.csv`,
      });
    },
    retry: (_, failure) => isTransient(failure),
    retryDelay: RETRY_MS,
  });

  const cancel = useCallback(() => {
    wanted.current = null;
    reset();
  }, [reset]);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  return {
    start: (kind: Request["kind"]) => mutate((wanted.current = { kind })),
    cancel,
    busyKind: isPending && !failureReason ? variables.kind : undefined,
    /** Why the file has not come yet, while it is still being tried. */
    delay: isPending ? failureReason : null,
    error,
  };
};
