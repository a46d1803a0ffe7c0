import { useAtomValue, type Atom } from "jotai";
import { Fragment, useEffect, useRef, useState, type ReactNode } from "react";
import { Platform, ScrollView, View } from "react-native";
import { useIsSettled } from "../../helpers/useIsSettled";
import type { NoticesAtom } from "../banner/docking";
import { StatusBanners } from "../statusBanners/statusBanners";
import { usePageStyles } from "./pageStyles";

/** As long as a thumb that is on its way needs to stop. */
const SETTLING_MS = 500;

/** Later arrivals go on top, where they are in view and move none of the others. */
const useStacked = (ids: string[]) => {
  const [known, setKnown] = useState(ids);
  const arrivals = ids.filter((id) => !known.includes(id));
  const stack = [...arrivals, ...known.filter((id) => ids.includes(id))];
  if (arrivals.length > 0 || stack.length < known.length) setKnown(stack);
  return stack;
};

interface DockProps {
  notices: NoticesAtom;
  /** Called before the dock gives room back, in the same frame. */
  onShrink: (by: number) => void;
  /** Beyond this, the banners of the content scroll. */
  maxHeight: Atom<number | undefined>;
}

interface NoticesProps extends Pick<DockProps, "maxHeight"> {
  /** Each new one is scrolled into view. */
  newest: string | undefined;
  children: ReactNode;
}

const Notices = ({ newest, maxHeight, children }: NoticesProps) => {
  const styles = usePageStyles();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [newest]);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      style={[styles.notices, { maxHeight: useAtomValue(maxHeight) }]}
      contentContainerStyle={styles.noticeStack}
    >
      {children}
    </ScrollView>
  );
};

/** A page's banners, below its content. It takes no touch while one may be meant for what it covered. */
export const Dock = ({ notices, onShrink, maxHeight }: DockProps) => {
  const styles = usePageStyles();
  const banners = useAtomValue(notices);
  const stack = useStacked([...banners.keys()]);
  const [height, setHeight] = useState(0);
  const isSettled = useIsSettled([height, ...stack].join(" "), SETTLING_MS);

  return (
    <View style={[styles.dock, { minHeight: height }, !isSettled && styles.untouchable]}>
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height < height) onShrink(height - layout.height);
          setHeight(layout.height);
        }}
      >
        {stack.length > 0 && (
          <Notices newest={stack[0]} maxHeight={maxHeight}>
            {stack.map((id) => (
              <Fragment key={id}>{banners.get(id)}</Fragment>
            ))}
          </Notices>
        )}
        <StatusBanners />
      </View>
    </View>
  );
};
