import { expect, test } from "vitest";
import { serverAddressField } from "../../src/api/serverAddress";

test.each([
  ["monitor.example.org", "https://monitor.example.org"],
  ["  HTTPS://Monitor.Example.org/app/ ", "https://monitor.example.org"],
  ["monitor.example.org:8443", "https://monitor.example.org:8443"],
  ["localhost:8080", "http://localhost:8080"],
  ["http://127.0.0.1:8080/", "http://127.0.0.1:8080"],
  ["http://[::1]:8080", "http://[::1]:8080"],
])("%j is read as %s", (typed, origin) => {
  expect(serverAddressField.parse(typed)).toBe(origin);
});

test.each([
  ["http://monitor.example.org", "insecureAddress"],
  ["http://127.0.0.1.example.org", "insecureAddress"],
  ["http://localhost@example.org", "address"],
  ["ftp://monitor.example.org", "address"],
  ["our club", "address"],
])("%j is refused", (typed, problem) => {
  expect(serverAddressField.safeParse(typed).error?.issues).toMatchObject([
    { params: { problem } },
  ]);
});
