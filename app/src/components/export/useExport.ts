import type { ExportQuery } from "@athlete-monitor/domain/api/privacy";
import { pathOf } from "@athlete-monitor/domain/api/request";
import { exportFileName } from "@athlete-monitor/domain/exportFileName";
import { useFocusEffect } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useCallback, useRef } from "react";
import { saveDownload } from "../../device/files";
import { isTransient } from "../../helpers/failures";
import { RETRY_MS } from "../../state/network/recovery";
import { refreshMe } from "../../state/account/signedIn";
import { useSignedIn } from "../../state/account/useSignedIn";
import { useToday } from "../../state/team/useToday";

interface Request {
  query: ExportQuery;
  /** Of the athlete or group that the file is limited to. */
  name: string | undefined;
}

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
      const { query, name } = request;
      await saveDownload({
        url: serverUrl + pathOf("exportCsv", { query }),
        accessToken: await client.accessToken(),
        fileName: `athlete-monitor-${exportFileName(query, name, today)}`,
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
    start: (request: Request) => mutate((wanted.current = request)),
    cancel,
    busyKind: isPending && !failureReason ? variables.query.kind : undefined,
    /** Why the file has not come yet, while it is still being tried. */
    delay: isPending ? failureReason : null,
    error,
  };
};
