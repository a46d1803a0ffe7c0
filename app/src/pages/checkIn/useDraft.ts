import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { draftFor, isEditOf } from "../../state/athlete/draft";
import { useSignedIn } from "../../state/account/useSignedIn";
import { useToday } from "../../state/team/useToday";
import type { Draft } from "../../storage/formats/draft";

export const useIsBeingEdited = (entry: Entry | undefined): boolean => {
  const stored = useSignedIn().draft.atom;
  return useAtomValue(
    useMemo(
      () => atom((get) => entry !== undefined && isEditOf(entry, get(stored))),
      [stored, entry],
    ),
  );
};

export const useIsDraftOf = (date: CalendarDate): boolean => {
  const stored = useSignedIn().draft.atom;
  return useAtomValue(useMemo(() => atom((get) => get(stored)?.date === date), [stored, date]));
};

/** One part of today's form, so that a tap redraws only what it changes. `select` must be stable. */
export const useDraft = <Part>(select: (draft: Draft) => Part): Part => {
  const stored = useSignedIn().draft.atom;
  const today = useToday();
  return useAtomValue(
    useMemo(() => atom((get) => select(draftFor(today, get(stored)))), [select, stored, today]),
  );
};

/** The form's state is the draft on the disk, so that it survives the app being killed. */
export const useDraftEditor = () => {
  const stored = useSignedIn().draft;
  const today = useToday();
  // From the store, not the render: two quick taps can come before one render.
  const latest = () => draftFor(today, stored.get());
  return {
    latest,
    change: (fields: Partial<Draft>) => stored.set({ ...latest(), ...fields }),
    clear: () => stored.set(null),
  };
};
