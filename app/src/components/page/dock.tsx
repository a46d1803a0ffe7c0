import { useAtomValue } from "jotai";
import { Fragment, useEffect, useRef, useState } from "react";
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
  maxHeight: number | undefined;
}

/** A page's banners, below its content. It takes no touch while one may be meant for what it covered. */
export const Dock = ({ notices, onShrink, maxHeight }: DockProps) => {
  const styles = usePageStyles();
  const banners = useAtomValue(notices);
  const stack = useStacked([...banners.keys()]);
  const [height, setHeight] = useState(0);
  const isSettled = useIsSettled([height, ...stack].join(" "), SETTLING_MS);
  const scroller = useRef<ScrollView>(null);
  const [newest] = stack;
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [newest]);

  return (
    <View style={[styles.dock, { minHeight: height }, !isSettled && styles.untouchable]}>
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height < height) onShrink(height - layout.height);
          setHeight(layout.height);
        }}
      >
        {stack.length > 0 && (
          <ScrollView
            ref={scroller}
            tabIndex={Platform.OS === "web" ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            style={[styles.notices, { maxHeight }]}
            contentContainerStyle={styles.noticeStack}
          >
            {stack.map((id) => (
              <Fragment key={id}>{banners.get(id)}</Fragment>
            ))}
          </ScrollView>
        )}
        <StatusBanners />
      </View>
    </View>
  );
};
