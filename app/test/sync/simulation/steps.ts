import { DAY_MS } from "@athlete-monitor/domain/calendar";
import fc from "fast-check";
import { FATES } from "../simulatedPhone";

const onPhone = (kind: string, fields = {}) =>
  fc.record({ kind: fc.constant(kind), phone: fc.nat(1), ...fields });
const fate = fc.constantFrom(...FATES);
const pass = (weight: number, span: string) => ({ weight, arbitrary: fc.constant({ kind: span }) });

const checkIn = {
  score: fc.integer({ min: 1, max: 5 }),
  /** What the athlete adds to what the form shows, or to nothing once they have cleared it. */
  adds: fc.subarray(["area", "words", "change", "ill", "talk", "comment"] as const, {
    maxLength: 3,
  }),
  clears: fc.constantFrom(false, false, true),
};

const failures = [
  { weight: 16, arbitrary: onPhone("network", { fate, script: fc.array(fate, { maxLength: 6 }) }) },
  { weight: 8, arbitrary: onPhone("restart") },
  { weight: 8, arbitrary: onPhone("wake") },
  // Storage closes after some more uses, fails that many, and then works again.
  {
    weight: 6,
    arbitrary: onPhone("closeDisk", { after: fc.nat(12), fails: fc.integer({ min: 1, max: 12 }) }),
  },
];
const clockError = fc.constantFrom(0, 0, -DAY_MS, 4 * 60_000, 3 * 365 * DAY_MS);

const planOf = (action: fc.Arbitrary<{ kind: string }>) =>
  fc.record({
    steps: fc.array(action, { minLength: 5, maxLength: 30, size: "max" }),
    clockErrors: fc.tuple(clockError, clockError),
    daysLater: fc.nat(3),
  });

/** What one athlete does on two phones in a run. */
export const checkInPlan = planOf(
  fc.oneof(
    { weight: 24, arbitrary: onPhone("checkIn", checkIn) },
    // One tab saves while another's form is open. That phone's next check-in comes from that form.
    { weight: 6, arbitrary: onPhone("twoTabs") },
    { weight: 10, arbitrary: onPhone("mark") },
    { weight: 8, arbitrary: onPhone("rate", { rpe: fc.nat(10) }) },
    ...failures,
    {
      weight: 8,
      arbitrary: onPhone("restore", { forgetsDeletions: fc.constantFrom(false, false, true) }),
    },
    { weight: 4, arbitrary: onPhone("delete", { isOnPhone: fc.boolean() }) },
    pass(5, "backUp"),
    pass(2, "logSession"),
    pass(10, "moment"),
    pass(6, "tokensExpire"),
    pass(4, "toLastMinute"),
    pass(6, "midnight"),
    pass(1, "month"),
  ),
);

/** `pick` chooses among the sessions that there are, and `who` among the athletes. */
const act = (weight: number, kind: string) => ({
  weight,
  arbitrary: onPhone(kind, { pick: fc.nat(5), who: fc.nat(2), rpe: fc.nat(10) }),
});

/** What a coach's device and an athlete's phone do in a run. */
export const loadPlan = planOf(
  fc.oneof(
    act(10, "planSession"),
    act(30, "rateAsStaff"),
    act(6, "rateAsAthlete"),
    act(3, "deleteSession"),
    act(2, "postpone"),
    act(2, "deleteData"),
    act(7, "addOwn"),
    act(7, "editOwn"),
    act(3, "removeOwn"),
    act(3, "correctOwn"),
    ...failures,
    act(8, "restore"),
    pass(4, "backUp"),
    pass(12, "moment"),
    pass(3, "tokensExpire"),
    pass(2, "midnight"),
  ),
);
