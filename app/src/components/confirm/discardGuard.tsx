import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { holdUpdates } from "../../device/updates";
import { DiscardDialog } from "./discardDialog";

interface DiscardGuardProps {
  hasChanges: boolean;
}

/** Asks before the screen is left with something unsaved, and keeps an update from reloading it. */
export const DiscardGuard = ({ hasChanges }: DiscardGuardProps) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  useEffect(() => (hasChanges ? holdUpdates() : undefined), [hasChanges]);
  if (!leaving) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
};
