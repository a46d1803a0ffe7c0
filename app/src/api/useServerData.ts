import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import type * as z from "zod";
import { queryClient } from "../state/queryClient";
import { useSession } from "../state/useSession";
import type { Client } from "./client";

/** A GET that follows the server's changes while its screen is in front. */
export const useServerData = <Answer>(
  path: string,
  answer: z.ZodType<Answer>,
  { enabled = true } = {},
) => {
  const { client, folder } = useSession();
  return useQuery({
    queryKey: [folder, path],
    queryFn: () => client.call({ method: "GET", path, answer }),
    enabled,
    subscribed: useIsFocused(),
  });
};

/** A change on the server. It counts as done once the lists on screen show it. */
export const useServerAction = <Input = void, Answer = unknown>(
  action: (client: Client, input: Input) => Promise<Answer>,
) => {
  const { client } = useSession();
  return useMutation({
    mutationFn: (input: Input) => action(client, input),
    onSuccess: () => queryClient.invalidateQueries(),
  });
};
