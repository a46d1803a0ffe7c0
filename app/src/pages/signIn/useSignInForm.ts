import { loginBody, magicLinkBody, newAccountFields } from "@athlete-monitor/domain/api/accounts";
import type { Link } from "@athlete-monitor/domain/links";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useState } from "react";
import type * as z from "zod";
import { serverAddressField } from "../../api/serverAddress";
import { useCheckedForm } from "../../components/form/useCheckedForm";
import { servedFrom } from "../../device/host";
import { signInClientFor } from "../../state/network/connection";
import { invitationAtom } from "../../state/team/invitation";
import { preferences } from "../../state/preferences";
import { signIn } from "../../state/account/signedIn";
import { openPasted, pastedSchema } from "./pasted";
import { useIsClosed } from "./useIsClosed";

interface Typed {
  serverUrl: string;
  email?: string;
  displayName?: string;
  password?: string;
  pasted?: string;
}

type Clean = Typed & { link?: Link };

const server = { serverUrl: serverAddressField };

const SCHEMAS = {
  signIn: loginBody.extend(server),
  signUp: newAccountFields.extend(server),
  sendLink: magicLinkBody.extend(server),
  paste: pastedSchema,
  /** A forgotten password on a server that sends no mail. */
  askCoach: pastedSchema,
  /** A new account on a server that is closed to strangers. */
  needsInvite: pastedSchema,
} satisfies Record<string, z.ZodType<Clean, Typed>>;

export type Mode = keyof typeof SCHEMAS;

/** One form for all the ways in, so that switching keeps what was typed. */
export const useSignInForm = () => {
  const [chosen, setMode] = useState<Mode>("signIn");
  const [isLinkSent, setIsLinkSent] = useState(false);
  const invitation = useAtomValue(invitationAtom);
  // Not the address as it is typed, which would call every host on the way to the right one.
  const [knownServer] = useState(
    servedFrom ?? invitation?.serverUrl ?? preferences.get().serverUrl,
  );
  const isClosed = useIsClosed(knownServer);
  const mode = chosen === "signUp" && isClosed ? "needsInvite" : chosen;

  const form = useCheckedForm<Typed, Clean>({
    schema: SCHEMAS[mode],
    defaultValues: {
      serverUrl: knownServer,
      displayName: "",
      email: invitation?.signInAs ?? "",
      password: "",
      pasted: "",
    },
    save: async ({ serverUrl, link, email = "", password = "", displayName = "" }) => {
      if (link) return openPasted(link, serverUrl);
      const client = signInClientFor(serverUrl);
      setIsLinkSent(false);
      if (mode === "signIn") {
        const body = { email, password };
        return client.asOneAction(async (call) => signIn(serverUrl, await call("logIn", { body })));
      }
      if (mode === "signUp") {
        const body = { email, password, displayName };
        return client.asOneAction(async (call) =>
          signIn(serverUrl, await call("signUp", { body })),
        );
      }
      await client.call("sendLink", { body: { email, language: preferences.get().language } });
      setIsLinkSent(true);
    },
  });

  /** For a forgotten password. Only the server knows whether it sends mail. */
  const askForWay = useMutation({
    mutationFn: async (): Promise<Mode | null> => {
      if (!(await form.trigger("serverUrl", { shouldFocus: true }))) return null;
      const serverUrl = serverAddressField.parse(form.getValues("serverUrl"));
      const { magicLinks } = await signInClientFor(serverUrl).call("config");
      return magicLinks ? "sendLink" : "askCoach";
    },
  });

  const switchTo = (next: Mode) => {
    form.forgetErrors();
    // Also drops an answer that is still on its way.
    askForWay.reset();
    setIsLinkSent(false);
    setMode(next);
  };

  const forgotten = {
    start: () => askForWay.mutate(undefined, { onSuccess: (way) => way && switchTo(way) }),
    isBusy: askForWay.isPending,
    error: askForWay.error,
  };

  return { form, mode, setMode: switchTo, isLinkSent, forgotten };
};
