import { fireEvent, render, screen } from "@testing-library/react-native";
import DateTimePicker from "@react-native-community/datetimepicker";
import { DatePicker } from "../../../src/device/datePicker";

jest.mock("react-i18next", () => ({ useTranslation: () => ({ t: (key) => key }) }));
jest.useFakeTimers();

test("the picker shows and returns the calendar date, in no local zone", () => {
  const onChange = jest.fn();
  const text = { label: "Date", displayText: "8 March", locale: "en" };
  render(<DatePicker value="2026-03-08" onChange={onChange} isDark {...text} />);
  fireEvent.press(screen.getByRole("button", { name: "Date, 8 March" }));

  const picker = screen.UNSAFE_getByType(DateTimePicker);
  expect(picker.props.timeZoneName).toBe("UTC");
  expect(picker.props.value.toISOString()).toMatch(/^2026-03-08/);

  fireEvent(picker, "change", {}, new Date("2026-03-09T00:00:00Z"));
  fireEvent.press(screen.getByText("OK"));
  expect(onChange).toHaveBeenCalledWith("2026-03-09");
});
