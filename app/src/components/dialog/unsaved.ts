import { createContext, useContext, useLayoutEffect } from "react";
import { holdUpdates } from "../../device/updates";

/** One member for each form with changes in the dialog around. Null outside a dialog. */
export const UnsavedContext = createContext<Set<symbol> | null>(null);

/** While this is rendered, the dialog around it asks before it closes, and no update reloads. */
export const Unsaved = () => {
  const unsaved = useContext(UnsavedContext);
  useLayoutEffect(() => {
    const form = Symbol();
    unsaved?.add(form);
    return () => void unsaved?.delete(form);
  }, [unsaved]);
  useLayoutEffect(() => holdUpdates(), []);
  return null;
};
