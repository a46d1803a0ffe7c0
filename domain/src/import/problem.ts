import type { FileProblem, FileProblemKind } from "../api/imports";

export const fileProblem = (
  kind: FileProblemKind,
  { fields = [], row = null, value = null }: Partial<Omit<FileProblem, "kind">> = {},
): FileProblem & { kind: FileProblemKind } => ({ kind, fields, row, value });

export type Problem = ReturnType<typeof fileProblem>;
