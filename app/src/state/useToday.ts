import { MINUTE_MS, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { useSyncExternalStore } from "react";
import { onWake } from "../device/connectivity";
import { clock } from "./connection";
import { store } from "./store";
import { useTeam } from "./useSession";

/** Divides a minute, so a tick lands on midnight. Short, because timers stop while a phone sleeps. */
const TICK_MS = MINUTE_MS / 6;

const subscribe = (onChange: () => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const tick = () => {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(tick, TICK_MS - (clock.now() % TICK_MS));
  };
  tick();
  const stops = [onWake(tick), store.sub(clock.offset.atom, tick)];
  return () => {
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
};

/** Something that depends on the time. The screen is drawn again only when it changes. */
export const useClock = <Value extends string | boolean>(read: (now: number) => Value): Value =>
  useSyncExternalStore(subscribe, () => read(clock.now()));

/** The team's date. It turns at team midnight, on waking, and when the clock is corrected. */
export const useToday = (): CalendarDate => {
  const { timezone } = useTeam();
  return useClock((now) => dateIn(timezone, now));
};
