/** From the first tap's release to the second's touch. A double tap takes 150 to 300 ms. */
const DOUBLE_TAP_MS = 400;
/** How far the second can stray. It is less than a target's size. */
const REACH = { thumb: 28, mouse: 8 };

export interface Contact {
  x: number;
  y: number;
  /** The event's own time, which a busy phone cannot stretch. */
  at: number;
  by: keyof typeof REACH;
}

interface Press {
  start: Contact;
  end?: Contact;
  /** The tap of which this is the second, and for which it must do nothing. */
  first?: Press;
  allowsNextTap?: boolean;
  /** The choice that this tap made. */
  choice?: unknown;
  /** The choice that was made an instant ago, in the same place. */
  lastChoice?: unknown;
}

let press: Press | undefined;

const isNear = (one: Contact, other: Contact) =>
  Math.hypot(one.x - other.x, one.y - other.y) <= REACH[other.by];

export const noteTouch = (start: Contact): void => {
  // The time counts from the last tap that acted, so tapping on and on is never shut out.
  const last = press?.first ?? press;
  const isQuick =
    last?.end && isNear(last.end, start) && Math.abs(start.at - last.end.at) <= DOUBLE_TAP_MS;
  if (!isQuick) press = { start };
  else press = last.allowsNextTap ? { start, lastChoice: last.choice } : { start, first: last };
};

export const noteRelease = (end: Contact): void => {
  if (press && isNear(press.start, end)) press.end = end;
};

/** Whether the latest touch is the second of a double tap, which must do nothing. */
export const isSecondTap = (): boolean => press?.first !== undefined;

/** For a control that stays where it is and is meant to be tapped in quick succession. */
export const allowNextTap = (): void => {
  if (press) press.allowsNextTap = true;
};

/**
 * For one of several choices that stay where they are. A quick tap on a neighbour is a correction
 * and acts, while a double tap on the same one must not switch it on and off again.
 */
export const chooseOnce = (choice: unknown, act: () => void): void => {
  const isRepeat = press?.lastChoice === choice;
  if (press) Object.assign(press, { choice: isRepeat ? undefined : choice, lastChoice: undefined });
  allowNextTap();
  if (!isRepeat) act();
};
