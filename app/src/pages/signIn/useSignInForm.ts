import {
  loginBody,
  magicLinkBody,
  signInAnswer,
  signUpBody,
} from "@athlete-monitor/domain/api/accounts";
import { doneAnswer } from "@athlete-monitor/domain/api/fields";
import { useState } from "react";
import type * as z from "zod";
import { serverAddressField } from "../../api/serverAddress";
import { useCheckedForm } from "../../components/form/useCheckedForm";
import { servedFrom } from "../../device/host";
import { transportTo } from "../../state/connection";
import { preferences } from "../../state/preferences";
import { signIn } from "../../state/session";

interface Typed {
  serverUrl: string;
  email: string;
  displayName?: string;
  password?: string;
}

const server = { serverUrl: serverAddressField };

const MODES = {
  signIn: { path: "/auth/login", schema: loginBody.extend(server) },
  signUp: { path: "/auth/signup", schema: signUpBody.extend(server) },
  sendLink: { path: "/auth/magic-link", schema: magicLinkBody.extend(server) },
} satisfies Record<string, { path: string; schema: z.ZodType<Typed, Typed> }>;

type Mode = keyof typeof MODES;

/** One form for all three ways in, so that switching keeps what was typed. */
export const useSignInForm = () => {
  const [mode, setMode] = useState<Mode>("signIn");
  const [isLinkSent, setIsLinkSent] = useState(false);
  const { path, schema } = MODES[mode];

  const form = useCheckedForm<Typed, Typed>({
    schema,
    defaultValues: {
      serverUrl: servedFrom ?? preferences.get().serverUrl,
      displayName: "",
      email: "",
      password: "",
    },
    save: async ({ serverUrl, ...body }) => {
      const send = transportTo(serverUrl);
      setIsLinkSent(false);
      if (mode !== "sendLink") {
        return signIn(serverUrl, await send({ method: "POST", path, body, answer: signInAnswer }));
      }
      const { language } = preferences.get();
      await send({ method: "POST", path, body: { ...body, language }, answer: doneAnswer });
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
