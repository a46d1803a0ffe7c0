import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import { useAtomValue } from "jotai";
import type { Records } from "../storage/formats/records";
import { useSignedIn } from "./useSignedIn";
import { useToday } from "./useToday";

/** The athlete's own records from the phone, with whatever is queued already applied. */
export const useRecords = (): Records => useAtomValue(useSignedIn().sync.recordsAtom);

export const useWaitingRatings = (): OwnLoad[] => {
  const today = useToday();
  return useRecords().loads.filter(({ status, date }) => status === "pending" && date <= today);
};
