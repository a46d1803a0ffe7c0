/** From the first tap's release to the second's touch. A double tap takes 150 to 300 ms. */
const DOUBLE_TAP_MS = 400;
/** How far the second can stray. Less than a target's size, so that no tap on another is lost. */
const REACH = { thumb: 28, mouse: 8 };

export interface Contact {
  x: number;
  y: number;
  /** The event's own time, which a busy phone cannot stretch. */
  at: number;
  by: keyof typeof REACH;
}

let press: { start: Contact; isSecond: boolean; allowsNextTap: boolean } | undefined;
let tapEnd: Contact | undefined;

const isNear = (one: Contact, other: Contact) =>
  Math.hypot(one.x - other.x, one.y - other.y) <= REACH[other.by];

export const noteTouch = (start: Contact): void => {
  const first = press?.allowsNextTap ? undefined : tapEnd;
  const isSecond =
    first !== undefined && isNear(first, start) && Math.abs(start.at - first.at) <= DOUBLE_TAP_MS;
  press = { start, isSecond, allowsNextTap: false };
  tapEnd = undefined;
};

export const noteRelease = (end: Contact): void => {
  tapEnd = press && isNear(press.start, end) ? end : undefined;
};

/** Whether the latest touch is the second of a double tap, which must do nothing. */
export const isSecondTap = (): boolean => press?.isSecond ?? false;

/** For a control that stays where it is and is meant to be tapped in quick succession. */
export const allowNextTap = (): void => {
  if (press) press.allowsNextTap = true;
};
