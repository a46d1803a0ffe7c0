import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";

const MARGIN = 10;
/** Long enough for the layout around a view to settle. */
const SETTLE_MS = 400;

/** Scrolls to a view and keeps it on the screen, until the returned function is called. */
type Hold = (target: RefObject<View | null>) => () => void;

export const RevealContext = createContext<Hold | null>(null);

/** The page's side: it owns the scroll view. */
export const useRevealer = (scroller: RefObject<ScrollView | null>) => {
  const contentRef = useRef<View>(null);
  const state = useRef({ offset: 0, height: 0, target: null as RefObject<View | null> | null });

  const scrollToTarget = useCallback(() => {
    if (!contentRef.current) return;
    state.current.target?.current?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const { offset, height: visibleHeight } = state.current;
      const least = top + height + MARGIN - visibleHeight;
      const y = Math.min(Math.max(offset, least), top - MARGIN);
      if (y !== offset) scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }, [scroller]);

  const hold: Hold = useCallback(
    (target) => {
      state.current.target = target;
      scrollToTarget();
      return () => {
        if (state.current.target === target) state.current.target = null;
      };
    },
    [scrollToTarget],
  );

  // A page that is scrolled to its end would slide down when it is given more room.
  const [minHeight, setMinHeight] = useState<number>();
  const keepPlace = (moreRoom: number) => {
    const { offset, height } = state.current;
    setMinHeight(offset > 0 ? offset + height + moreRoom : undefined);
  };

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => {
      state.current.offset = nativeEvent.contentOffset.y;
      if (state.current.offset <= 0) setMinHeight(undefined);
    },
    onContentSizeChange: scrollToTarget,
    onLayout: ({ nativeEvent }) => {
      state.current.height = nativeEvent.layout.height;
      scrollToTarget();
    },
  };

  return { contentRef, hold, scrollProps, keepPlace, minHeight };
};

/** Keeps a field clear of the keyboard for as long as it is being typed in. */
export const useHeldInSight = (isHeld: boolean) => {
  const hold = useContext(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => (isHeld ? hold?.(view) : undefined), [hold, isHeld]);
  return view;
};

/** Scrolls to a view once for each new `cue`, and then lets the user scroll. */
export const useScrolledIntoView = (cue: string | number | undefined) => {
  const hold = useContext(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (cue === undefined || !hold) return;
    const release = hold(view);
    const timer = setTimeout(release, SETTLE_MS);
    return () => {
      clearTimeout(timer);
      release();
    };
  }, [cue, hold]);
  return view;
};
