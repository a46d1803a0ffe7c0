import { useAtomValue } from "jotai";
import { isReachableAtom, needsUpdateAtom } from "../../state/connection";
import { EmptyState } from "../emptyState/emptyState";
import { Loading } from "../emptyState/loading";
import { NeedsUpdate } from "./needsUpdate";

interface NotDownloadedProps {
  offline: { title: string; detail: string };
}

/** Stands in for an athlete's records until the phone has its first copy. */
export const NotDownloaded = ({ offline }: NotDownloadedProps) => {
  const isReachable = useAtomValue(isReachableAtom);
  const needsUpdate = useAtomValue(needsUpdateAtom);
  if (!isReachable) return <EmptyState {...offline} />;
  return needsUpdate ? <NeedsUpdate /> : <Loading />;
};
