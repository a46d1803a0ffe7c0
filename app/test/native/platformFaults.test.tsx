import { render, screen } from "@testing-library/react-native";
import { Appearance, Platform, StatusBar } from "react-native";
import { Select } from "../../src/components/select/select";
import { applyAppearance } from "../../src/device/appearance";
import "../../src/locales/i18n";

test("on Android a dropdown's list is raised by the status bar that its library adds", () => {
  StatusBar.currentHeight = 48;
  const options = [{ value: "match", label: "Match" }];
  render(<Select label="Type" options={options} value="match" onChange={jest.fn()} />);
  expect(screen.UNSAFE_getByProps({ labelField: "label" }).props.containerStyle.top).toBe(-48);
});

test.each([
  ["android", [["dark-content"]]],
  // React Native reports an error for this call where view controllers decide the style.
  ["ios", []],
])("on %s the light theme sets the scheme, and the status bar by %j", (os, calls) => {
  Platform.OS = os;
  const setScheme = jest.spyOn(Appearance, "setColorScheme").mockClear();
  const setBarStyle = jest.spyOn(StatusBar, "setBarStyle").mockClear();
  applyAppearance({ isDark: false, language: "en", pageColor: "#FFFFFF", barColor: "#EAEFF5" });
  expect(setScheme.mock.calls).toEqual([["light"]]);
  expect(setBarStyle.mock.calls).toEqual(calls);
});
