import type { ReadCallName, RequestArgs } from "@athlete-monitor/domain/api/request";
import { useIsFocused } from "@react-navigation/native";
import { queryOptions, useMutation, useQuery } from "@tanstack/react-query";
import type { Client } from "../../api/client";
import { queryClient } from "./queryClient";
import { useSignedIn } from "../account/useSignedIn";

/** For a query that adds options of its own to those of `useServerData`. */
export const useServerDataOptions = <Name extends ReadCallName>(
  name: Name,
  ...args: RequestArgs<Name>
) => {
  const { client, folder } = useSignedIn();
  return queryOptions({
    queryKey: [folder, name, ...args],
    queryFn: () => client.call(name, ...args),
    subscribed: useIsFocused(),
  });
};

/** A GET that follows the server's changes while its screen is in front. */
export const useServerData = <Name extends ReadCallName>(name: Name, ...args: RequestArgs<Name>) =>
  useQuery(useServerDataOptions(name, ...args));

/** A change on the server. It counts as done once the lists on screen show it. */
export const useServerAction = <Input = void, Answer = unknown>(
  action: (client: Client, input: Input) => Promise<Answer>,
) => {
  const { client } = useSignedIn();
  return useMutation({
    mutationFn: (input: Input) => action(client, input),
    onSuccess: () => queryClient.invalidateQueries(),
  });
};
