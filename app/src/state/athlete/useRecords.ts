import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import { useAtomValue } from "jotai";
import type { Records } from "../../storage/formats/records";
import { useIsRatingDue } from "./useIsRatingDue";
import { useSignedIn } from "../account/useSignedIn";

/** The athlete's own records from the phone, with whatever is queued already applied. */
export const useRecords = (): Records => useAtomValue(useSignedIn().sync.recordsAtom);

export const useWaitingRatings = (): OwnLoad[] => {
  const isDue = useIsRatingDue();
  return useRecords().loads.filter((load) => load.status === "pending" && isDue(load));
};
