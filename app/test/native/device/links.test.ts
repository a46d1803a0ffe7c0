import { Linking } from "react-native";
import { onSignInLink } from "../../../src/device/links";

const [[, receive]] = Linking.addEventListener.mock.calls;

const linksHeard = async (...urls) => {
  const heard = [];
  const stop = onSignInLink((link) => heard.push(link));
  await Linking.getInitialURL.mock.results.at(-1).value;
  urls.forEach((url) => receive({ url }));
  stop();
  return heard;
};

beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));

test("the link that launched the app is heard once", async () => {
  Linking.getInitialURL.mockResolvedValue("athletemonitor://sign-in?token=first");
  expect(await linksHeard()).toEqual([{ token: "first", serverUrl: null }]);
  expect(await linksHeard()).toEqual([]);
});

test("a link carries its server", async () => {
  const url = "athletemonitor://sign-in?token=a-b_c&server=https%3A%2F%2Fclub.example%3A8443";
  expect(await linksHeard(url)).toEqual([
    { token: "a-b_c", serverUrl: "https://club.example:8443" },
  ]);
});

test.each([
  "athletemonitor://sign-in",
  "athletemonitor://sign-in?token=",
  "athletemonitor://sign-in?token=%E0%A4%A",
  "athletemonitor://other?token=abc",
  "https://club.example/sign-in?token=abc",
])("%s is no sign-in link", async (url) => {
  expect(await linksHeard(url)).toEqual([]);
});
