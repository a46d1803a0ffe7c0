import { loginBody, magicLinkBody, signUpBody } from "@athlete-monitor/domain/api/accounts";
import { useState } from "react";
import type * as z from "zod";
import { serverAddressField } from "../../api/serverAddress";
import { useCheckedForm } from "../../components/form/useCheckedForm";
import { servedFrom } from "../../device/host";
import { entranceTo } from "../../state/connection";
import { preferences } from "../../state/preferences";
import { signIn } from "../../state/signedIn";

interface Typed {
  serverUrl: string;
  email: string;
  displayName?: string;
  password?: string;
}

const server = { serverUrl: serverAddressField };

const SCHEMAS = {
  signIn: loginBody.extend(server),
  signUp: signUpBody.extend(server),
  sendLink: magicLinkBody.extend(server),
} satisfies Record<string, z.ZodType<Typed, Typed>>;

type Mode = keyof typeof SCHEMAS;

/** One form for all three ways in, so that switching keeps what was typed. */
export const useSignInForm = () => {
  const [mode, setMode] = useState<Mode>("signIn");
  const [isLinkSent, setIsLinkSent] = useState(false);

  const form = useCheckedForm<Typed, Typed>({
    schema: SCHEMAS[mode],
    defaultValues: {
      serverUrl: servedFrom ?? preferences.get().serverUrl,
      displayName: "",
      email: "",
      password: "",
    },
    save: async ({ serverUrl, email, password = "", displayName = "" }) => {
      const entrance = entranceTo(serverUrl);
      setIsLinkSent(false);
      if (mode === "signIn") {
        const body = { email, password };
        return entrance.asOneAction(async (call) =>
          signIn(serverUrl, await call("logIn", { body })),
        );
      }
      if (mode === "signUp") {
        const body = { email, password, displayName };
        return entrance.asOneAction(async (call) =>
          signIn(serverUrl, await call("signUp", { body })),
        );
      }
      await entrance.call("sendLink", { body: { email, language: preferences.get().language } });
      setIsLinkSent(true);
    },
  });

  const switchTo = (next: Mode) => {
    form.forgetErrors();
    setIsLinkSent(false);
    setMode(next);
  };

  return { form, mode, setMode: switchTo, isLinkSent };
};
