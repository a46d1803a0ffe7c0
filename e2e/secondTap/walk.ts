import { isDeepStrictEqual } from "node:util";
import { expect } from "vitest";
import { startVisit, type Stage, type Visit } from "./visit";

const GAPS_MS = [150, 300];
/** Every tap on these counts, which has a test of its own. */
const STEPPERS = /› (Increase|Decrease): /;

/**
 * Double-taps each control of each screen, and each control that a tap brings up, such as a
 * dialog's. `setStage` makes a new club, for when a tap has deleted what the next one needs.
 */
export const doubleTapEverything = async (screens: string[], setStage: () => Promise<Stage>) => {
  const found = new Set<string>();
  let visit = await startVisit(await setStage());
  const { language } = visit.sight;

  /** `trail` is the taps that lead from the screen to a control. */
  const startAgain = async (screen: string, trail: string[]) => {
    const fresh = await startVisit(await setStage());
    expect(await fresh.goTo(screen), `${screen} opens`).toBe(true);
    for (const id of trail) await fresh.tap(id);
    return fresh;
  };

  /** By the cheapest way from wherever the last tap led. False if that is not enough. */
  const getBackTo = async (screen: string, trail: string[], id: string): Promise<boolean> => {
    if (!visit.shows(id) && visit.sight.hasDialog) await visit.closeDialog();
    if (visit.shows(id)) return true;
    const opener = trail.at(-1);
    if (opener === undefined) await visit.goTo(screen);
    else if (await getBackTo(screen, trail.slice(0, -1), opener)) await visit.tap(opener);
    return visit.shows(id);
  };

  // The second tap waits until all that the first brings up is there to be hit.
  const doubleTap = async (on: Visit, id: string) => {
    const { x, y } = await on.tap(id);
    const single = on.outcome();
    await on.thumb.tapAgain({ x, y: y - 5 }, GAPS_MS[found.size % GAPS_MS.length]!);
    await on.settle();
    return isDeepStrictEqual(on.outcome(), single);
  };

  /** A change after the second tap can be the first one's, come late. Two phones tell. */
  const compareWithSingleTap = async (id: string) => {
    // All the steps, since a control such as Edit needs more than the taps that brought it up.
    const replay = async (steps: Visit["steps"]) => {
      const fresh = await startVisit(await setStage());
      for (const [step, argument] of steps) await fresh[step](argument);
      return fresh;
    };
    const once = await replay(visit.steps);
    const twice = await replay(visit.steps.slice(0, -1));
    await doubleTap(twice, id);
    await expect
      .poll(async () => {
        await Promise.all([once.settle(), twice.settle()]);
        expect(twice.outcome(), `A double tap on ${id}`).toEqual(once.outcome());
        return true;
      })
      .toBe(true);
    await Promise.all([once.phone.kill(), twice.phone.kill()]);
  };

  const explore = async (screen: string, trail: string[]) => {
    const { path, controls } = visit.sight;
    const ids = controls.map(({ id }) => id).filter((id) => !found.has(id));
    for (const id of ids) found.add(id);
    for (const id of ids) {
      if (!(await getBackTo(screen, trail, id))) {
        await visit.phone.kill();
        visit = await startAgain(screen, trail);
      }
      if (STEPPERS.test(id)) await visit.tap(id);
      else if (!(await doubleTap(visit, id))) await compareWithSingleTap(id);
      const isSameScreen = visit.sight.path === path && visit.sight.language === language;
      if (isSameScreen) await explore(screen, [...trail, id]);
    }
  };

  for (const screen of screens) {
    const hasOpened = await visit.goTo(screen);
    if (!hasOpened || visit.sight.hasDialog || visit.sight.language !== language) {
      await visit.phone.kill();
      visit = await startAgain(screen, []);
    }
    await explore(screen, []);
  }
  return [...found];
};
