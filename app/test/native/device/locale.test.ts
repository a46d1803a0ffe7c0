import moment from "moment-timezone";
import { deviceTimeZone } from "../../../src/device/locale";

const setSystemZone = (timeZone) =>
  jest.spyOn(Intl.DateTimeFormat.prototype, "resolvedOptions").mockReturnValue({ timeZone });

afterEach(() => jest.restoreAllMocks());

test("the zone follows the phone as it travels", () => {
  setSystemZone("Europe/London");
  expect(deviceTimeZone()).toBe("Europe/London");
  setSystemZone("Asia/Katmandu");
  expect(deviceTimeZone()).toBe("Asia/Katmandu");
});

test("a zone that the app's data lacks gives one that it has", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  setSystemZone("GMT+03:00");
  expect(moment.tz.names()).toContain(deviceTimeZone());
});
