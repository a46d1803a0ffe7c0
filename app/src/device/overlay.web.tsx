import { Modal } from "react-native";
import { useCloseOnBack } from "./back.web";
import type * as Native from "./overlay";

/** A browser stacks any number of Modals, and each gives the focus back when it closes. */
export const Overlay: typeof Native.Overlay = ({ label, onRequestClose, children }) => {
  useCloseOnBack(true, onRequestClose);
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
};

export const OverlayHost: typeof Native.OverlayHost = () => null;
