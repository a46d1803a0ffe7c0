import { useState } from "react";
import { DiscardDialog } from "../confirm/discardDialog";
import { DialogFrame, type DialogProps } from "./dialogFrame";
import { UnsavedContext } from "./unsaved";

/** Open for as long as it is rendered. With something unsaved inside, it asks before it closes. */
export const Dialog = ({ onClose, children, ...frame }: DialogProps) => {
  const [unsaved] = useState(() => new Set<symbol>());
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <DialogFrame {...frame} onClose={() => (unsaved.size > 0 ? setIsAsking(true) : onClose())}>
        <UnsavedContext value={unsaved}>{children}</UnsavedContext>
      </DialogFrame>
      {isAsking && <DiscardDialog onDiscard={onClose} onClose={() => setIsAsking(false)} />}
    </>
  );
};
