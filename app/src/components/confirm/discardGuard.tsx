import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { Unsaved } from "../dialog/unsaved";
import { DiscardDialog } from "./discardDialog";

interface DiscardGuardProps {
  hasChanges: boolean;
}

/** Asks before the screen, or the dialog around this, is left with something unsaved. */
export const DiscardGuard = ({ hasChanges }: DiscardGuardProps) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  return (
    <>
      {hasChanges && <Unsaved />}
      {leaving && (
        <DiscardDialog
          onDiscard={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
};
