import type { Locator } from "playwright-core";
import type { Phone } from "./phone";

export interface Point {
  x: number;
  y: number;
}

const TOUCH_MS = 40;

export const centreOf = async (target: Locator): Promise<Point> => {
  await target.tap({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
};

/** Taps whose gaps are in their stamps, where a busy machine cannot stretch them. */
export const thumbOn = async ({ page, context }: Phone) => {
  const devTools = await context.newCDPSession(page);
  let liftedAt = 0;

  const tapAt = async (point: Point, at: number) => {
    liftedAt = at + TOUCH_MS;
    await Promise.all([
      devTools.send("Input.dispatchTouchEvent", {
        type: "touchStart",
        touchPoints: [point],
        timestamp: at / 1000,
      }),
      devTools.send("Input.dispatchTouchEvent", {
        type: "touchEnd",
        touchPoints: [],
        timestamp: liftedAt / 1000,
      }),
    ]);
  };

  return {
    tap: (point: Point) => tapAt(point, Math.max(Date.now(), liftedAt)),
    tapAgain: async (point: Point, gapMs: number) => {
      await page.evaluate("window.isHurried = true");
      await tapAt(point, liftedAt + gapMs);
    },
  };
};
