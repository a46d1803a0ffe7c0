import { fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { IconButton } from "../../../src/components/button/iconButton";
import { Chip } from "../../../src/components/chip/chip";
import { SecondTapGate } from "../../../src/device/secondTapGate";

/** Draws the gate. The result touches it, and says whether the touch was kept from the controls. */
const gateAround = (controls) => {
  render(<SecondTapGate>{controls}</SecondTapGate>);
  const gate = screen.UNSAFE_getAllByType(View)[0].props;
  return (timestamp: number, pageY: number, endY = pageY) => {
    const nativeEvent = { pageX: 100, pageY, timestamp };
    const stopPropagation = jest.fn();
    // iOS does not scroll inside a view that is the responder.
    expect(gate.onStartShouldSetResponderCapture({ nativeEvent, stopPropagation })).toBe(false);
    gate.onTouchEndCapture({ nativeEvent: { ...nativeEvent, pageY: endY } });
    return stopPropagation.mock.calls.length > 0;
  };
};
const press = (name: string) => fireEvent.press(screen.getByRole("button", { name }));

test("the gate drops the second tap of a double tap, and no other touch", () => {
  const step = jest.fn();
  const touch = gateAround(<IconButton kind="ring" icon="add" label="More" onPress={step} />);

  // The time counts from the tap that acted, and not from one that was dropped.
  const taps = [touch(1_000, 100), touch(1_200, 110), touch(1_350, 100), touch(1_450, 100)];
  expect(taps).toEqual([false, true, true, false]);
  // Later; then at the next control; then two swipes.
  expect([touch(2_000, 100), touch(2_100, 144)]).toEqual([false, false]);
  expect([touch(3_000, 300, 100), touch(3_200, 100, 300)]).toEqual([false, false]);

  touch(4_000, 100);
  press("More");
  expect(touch(4_150, 100)).toBe(false);
  expect(step).toHaveBeenCalledTimes(1);
});

test("a quick tap on the next chip is a correction, and one on the same chip does nothing", () => {
  const chosen = [];
  const touch = gateAround(
    ["Left", "Right"].map((side) => (
      <Chip key={side} label={side} staysPut isSelected={false} onPress={() => chosen.push(side)} />
    )),
  );
  for (const [index, side] of ["Left", "Right", "Right"].entries()) {
    if (!touch(10_000 + 150 * index, 100)) press(side);
  }
  expect(chosen).toEqual(["Left", "Right"]);
  // A screen reader presses with no touch.
  press("Right");
  expect(chosen).toEqual(["Left", "Right", "Right"]);
});
