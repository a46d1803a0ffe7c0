import { expect } from "vitest";
import type { Phone } from "../support/phone";
import { thumbOn } from "../support/thumb";
import { look, type Sight } from "./controls";

export interface Stage {
  phone: Phone;
  /** Each screen's address, by its name in the app's navigation. */
  addresses: Record<string, string>;
  /** By label, what to type in an empty field, so that its form can be saved. */
  typed: Record<string, string>;
}

const OFTEN = { interval: 1 };

/** A phone, and what the walk over its controls does with it. */
export const startVisit = async ({ phone, addresses, typed }: Stage) => {
  const { page, network } = phone;
  const thumb = await thumbOn(phone);
  const underWay = new Set<unknown>();
  page.on("request", (request) => request.url().includes("/stream") || underWay.add(request));
  page.on("requestfinished", (request) => underWay.delete(request));
  page.on("requestfailed", (request) => underWay.delete(request));

  const settle = async () => {
    let last: Sight | undefined;
    const isStill = async () => {
      const before = JSON.stringify(last);
      last = await look(page);
      return underWay.size === 0 && !last.isBusy && JSON.stringify(last) === before;
    };
    await expect.poll(isStill, OFTEN).toBe(true);
    return (visit.sight = last!);
  };

  const visit = {
    phone,
    thumb,
    settle,
    sight: await look(page),
    /** What has been done so far, for another phone to repeat. */
    steps: [] as ["goTo" | "closeDialog" | "tap", string][],
    shows: (id: string) => visit.sight.controls.some((control) => control.id === id),

    /** As the browser's Back does, or else by a launch, which costs more. False if neither leads there. */
    goTo: async (screen: string) => {
      visit.steps.push(["goTo", screen]);
      const names = () => visit.sight.controls.map(({ name }) => name).join();
      const before = names();
      const wasThere = new URL(page.url()).pathname === addresses[screen];
      await page.evaluate((address) => {
        history.pushState(null, "", address);
        dispatchEvent(new PopStateEvent("popstate"));
      }, addresses[screen]!);
      await settle();
      if (wasThere || names() !== before) return true;
      await page.reload();
      underWay.clear();
      await settle();
      return names() !== before;
    },

    closeDialog: async () => {
      visit.steps.push(["closeDialog", ""]);
      await page.keyboard.press("Escape");
      await settle();
    },

    /** Fills in the form, if there is one, and taps. Gives the place. */
    tap: async (id: string) => {
      visit.steps.push(["tap", id]);
      for (const { name, isEmptyField } of visit.sight.controls) {
        if (isEmptyField && typed[name]) await phone.field(name).last().fill(typed[name]);
      }
      let aim: Sight["aim"];
      // Twice in one place, or it may be on the move.
      const takeAim = async () => {
        const before = JSON.stringify(aim);
        aim = (await look(page, id)).aim;
        return aim !== undefined && JSON.stringify(aim) === before;
      };
      await expect.poll(takeAim, { ...OFTEN, message: id }).toBe(true);
      await thumb.tap(aim!);
      await settle();
      return aim!;
    },

    /** All that a tap can change, in a form that is the same for two clubs. */
    outcome: () => ({
      path: visit.sight.path,
      controls: visit.sight.controls.map(({ id, state }) => `${id} ${state}`),
      notices: visit.sight.notices,
      writes: network.calls
        .filter((call) => !call.startsWith("GET"))
        .map((call) => call.replace(/[0-9a-f-]{36}|(?<=^DELETE \/invites\/).+/, ":id")),
    }),
  };
  await settle();
  return visit;
};

export type Visit = Awaited<ReturnType<typeof startVisit>>;
