import {
  IMPORT_LIMITS,
  type FileProblem,
  type ImportAnswer,
  type ImportField,
  type Inspection,
} from "@athlete-monitor/domain/api/imports";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { ChosenFile } from "../../../device/localFiles";
import { Refusal } from "../../../helpers/failures";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { useServerAction } from "../../../state/network/useServerData";
import { NO_CHOICES, faultOf, toRequest, withColumn, type Choices } from "./choices";

const TOO_LARGE: FileProblem = { kind: "tooLarge", fields: [], row: null, value: null };

interface Draft {
  name: string;
  /** Read once, so that the import holds what the preview showed even if the file is saved again. */
  content: Promise<string> | null;
  choices: Choices;
}

type Preview = { answer: ImportAnswer; problem?: never } | { problem: FileProblem; answer?: never };

export class FileNotRead extends Error {}

const fileOf = async ({ content }: Draft) => {
  const file = await content?.catch((cause: unknown) => {
    throw new FileNotRead("The file could not be read", { cause });
  });
  return file ?? "";
};

/**
 * One file's way from the chooser to the team's records. Every request carries the whole file, so
 * none is a query: each is made by the coach's own action, and only the newest one's answer counts.
 */
export const useImport = () => {
  const { client } = useSignedIn();
  const [draft, setDraft] = useState<Draft>();
  // It stays on the screen while a changed column is inspected.
  const [inspection, setInspection] = useState<Inspection>();

  const inspecting = useMutation({
    gcTime: 0,
    mutationFn: async (asked: Draft) =>
      client.call("inspectImport", {
        body: { file: await fileOf(asked), columns: asked.choices.columns },
      }),
  });

  const previewing = useMutation({
    gcTime: 0,
    mutationFn: async (asked: Draft): Promise<Preview> => {
      const body = { file: await fileOf(asked), ...toRequest(asked.choices) };
      try {
        return { answer: await client.call("importHistory", { body: { ...body, dryRun: true } }) };
      } catch (error) {
        if (!(error instanceof Refusal && error.status === 422)) throw error;
        // A refusal is in English. An inspection names the problem, for which the app has words.
        const { problem } = await client.call("inspectImport", { body });
        if (!problem) throw error;
        return { problem };
      }
    },
  });

  const importing = useServerAction(async (_, asked: Draft) =>
    client.call("importHistory", {
      body: { file: await fileOf(asked), ...toRequest(asked.choices) },
    }),
  );

  const replaceDraft = (next: Draft) => {
    setDraft(next);
    previewing.reset();
    importing.reset();
  };
  const inspect = (asked: Draft) => inspecting.mutate(asked, { onSuccess: setInspection });

  const chooseFile = (file: ChosenFile) => {
    const content = file.bytes > IMPORT_LIMITS.bytes ? null : file.readAsBase64();
    const next = { name: file.name, content, choices: NO_CHOICES };
    replaceDraft(next);
    setInspection(undefined);
    if (content) inspect(next);
    else inspecting.reset();
  };

  const chooseColumn = (field: ImportField, header: string | null) => {
    const before = draft?.choices.columns ?? inspection?.columns;
    if (!draft || !before || header === (before[field] ?? null)) return;
    const next = { ...draft, choices: withColumn(draft.choices, before, { field, header }) };
    replaceDraft(next);
    inspect(next);
  };

  const isTooLarge = draft?.content === null;
  return {
    fileName: draft?.name,
    choices: draft?.choices ?? NO_CHOICES,
    inspection,
    problem: isTooLarge ? TOO_LARGE : inspection && faultOf(inspection),
    inspecting,
    previewing,
    importing,
    chooseFile,
    chooseColumn,
    choose: (change: Partial<Choices>) =>
      draft && replaceDraft({ ...draft, choices: { ...draft.choices, ...change } }),
    inspectAgain: () => draft && inspect(draft),
    preview: () => draft && previewing.mutate(draft),
    start: () => draft && importing.mutate(draft),
  };
};

export type ImportFlow = ReturnType<typeof useImport>;
