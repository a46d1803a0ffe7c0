import moment from "moment-timezone";
import { deviceTimeZone } from "../../../src/device/locale";

/** As on a phone, a formatter keeps the zone in which it was made. */
const setSystemZone = (timeZone) =>
  jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation(() => ({ resolvedOptions: () => ({ timeZone }) }));

afterEach(() => jest.restoreAllMocks());

test("the zone follows the phone as it travels", () => {
  setSystemZone("Europe/London");
  expect(deviceTimeZone()).toBe("Europe/London");
  setSystemZone("Asia/Katmandu");
  expect(deviceTimeZone()).toBe("Asia/Katmandu");
});

test.each([
  ["GMT+03:00", 180],
  ["GMT+05:30", 330],
])("%s, which the app's data lacks, gives a zone with the same time", (name, offset) => {
  // moment logs the name that it does not know.
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-offset);
  setSystemZone(name);
  expect(moment.tz.zone(deviceTimeZone()).utcOffset(Date.now())).toBe(-offset);
});
