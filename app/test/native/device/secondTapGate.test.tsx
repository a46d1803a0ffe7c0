import { fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { IconButton } from "../../../src/components/button/iconButton";
import { SecondTapGate } from "../../../src/device/secondTapGate";

test("the gate takes the second tap of a double tap, and no other touch", () => {
  const step = jest.fn();
  render(
    <SecondTapGate>
      <IconButton kind="ring" icon="add" label="More" onPress={step} />
    </SecondTapGate>,
  );
  const gate = screen.UNSAFE_getAllByType(View)[0].props;
  /** Whether the gate took it. */
  const touch = (timestamp: number, pageY: number, endY = pageY) => {
    const nativeEvent = { pageX: 100, pageY, timestamp };
    const isTaken = gate.onStartShouldSetResponderCapture({ nativeEvent });
    gate.onTouchEndCapture({ nativeEvent: { ...nativeEvent, pageY: endY } });
    return isTaken;
  };

  expect([touch(1_000, 100), touch(1_300, 110), touch(1_450, 100)]).toEqual([false, true, true]);
  // Later; then at the next control; then two swipes.
  expect([touch(2_000, 100), touch(2_100, 144)]).toEqual([false, false]);
  expect([touch(3_000, 300, 100), touch(3_200, 100, 300)]).toEqual([false, false]);

  touch(4_000, 100);
  fireEvent.press(screen.getByRole("button", { name: "More" }));
  expect(touch(4_150, 100)).toBe(false);
  expect(step).toHaveBeenCalledTimes(1);
});
