import { MINUTE_MS, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { atom, useAtomValue, type Atom } from "jotai";
import { onWake } from "../../device/connectivity";
import { clock } from "../network/connection";
import { useTeam } from "../account/useSignedIn";

/** Divides a minute, so a tick lands on midnight. Short, because timers stop while a phone sleeps. */
const TICK_MS = MINUTE_MS / 6;

const ticksAtom = atom(0);
ticksAtom.onMount = (setTicks) => {
  let timer: ReturnType<typeof setTimeout>;
  const tick = () => {
    setTicks((ticks) => ticks + 1);
    clearTimeout(timer);
    timer = setTimeout(tick, TICK_MS - (clock.now() % TICK_MS));
  };
  tick();
  const stopWaking = onWake(tick);
  return () => {
    clearTimeout(timer);
    stopWaking();
  };
};

/** An atom of something that depends on the time. It follows waking and a corrected clock too. */
export const clockAtom = <Value>(read: (now: number) => Value): Atom<Value> =>
  atom((get) => {
    get(ticksAtom);
    get(clock.offset.atom);
    return read(clock.now());
  });

const todayAtoms: Record<string, Atom<CalendarDate>> = {};

/** The team's date, which turns at team midnight. */
export const useToday = (): CalendarDate => {
  const { timezone } = useTeam();
  return useAtomValue((todayAtoms[timezone] ??= clockAtom((now) => dateIn(timezone, now))));
};
