import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { holdUpdates } from "../../device/updates";
import { Button } from "../button/button";
import { Dialog } from "../dialog/dialog";

interface DiscardGuardProps {
  hasChanges: boolean;
}

/** Asks before the screen is left with something unsaved, and keeps an update from reloading it. */
export const DiscardGuard = ({ hasChanges }: DiscardGuardProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  useEffect(() => (hasChanges ? holdUpdates() : undefined), [hasChanges]);
  if (!leaving) return null;

  const discard = () => {
    setLeaving(undefined);
    navigation.dispatch(leaving);
  };
  return (
    <Dialog
      title={t("unsaved.title")}
      message={t("unsaved.message")}
      onClose={() => setLeaving(undefined)}
    >
      <Button label={t("unsaved.discard")} onPress={discard} />
    </Dialog>
  );
};
