import { useSetAtom, type PrimitiveAtom } from "jotai";
import { createContext, useContext, useId, useLayoutEffect, type ReactNode } from "react";

export type NoticesAtom = PrimitiveAtom<ReadonlyMap<string, ReactNode>>;

/** What is in the page's dock. Null where a banner stays in place: a dialog, the footer, the dock. */
export const DockContext = createContext<NoticesAtom | null>(null);

interface DockedProps {
  children: ReactNode;
}

const InDock = ({ notices, children }: DockedProps & { notices: NoticesAtom }) => {
  const id = useId();
  const setNotices = useSetAtom(notices);
  useLayoutEffect(
    () => setNotices((all) => new Map(all).set(id, children)),
    [id, children, setNotices],
  );
  useLayoutEffect(
    () => () => setNotices((all) => new Map([...all].filter(([other]) => other !== id))),
    [id, setNotices],
  );
  return null;
};

/** Wherever a page's content has this, it is drawn in that page's dock. */
export const Docked = ({ children }: DockedProps) => {
  const notices = useContext(DockContext);
  return notices ? <InDock notices={notices}>{children}</InDock> : children;
};
