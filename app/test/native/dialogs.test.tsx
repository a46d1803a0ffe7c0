import { NavigationContainer, useRoute } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { act, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { t } from "i18next";
import { useState } from "react";
import { Modal } from "react-native";
import Share from "react-native-share";
import { Dialog } from "../../src/components/dialog/dialog";
import { FormDialog } from "../../src/components/form/formDialog";
import { Text } from "../../src/components/text/text";
import { TextField } from "../../src/components/textField/textField";
import { OverlayHost } from "../../src/device/overlay";
import { shareText } from "../../src/device/share";
import "../../src/locales/i18n";

const Stack = createStackNavigator();

const RouteName = () => <Text>{`On ${useRoute().name}`}</Text>;

const NoteScreen = () => {
  const [isOpen, setIsOpen] = useState(true);
  const [note, setNote] = useState("");
  const form = { failure: null, isBusy: false, submit: jest.fn(), hasChanges: note !== "" };
  return (
    isOpen && (
      <FormDialog title="A note" label="Save" form={form} onClose={() => setIsOpen(false)}>
        <RouteName />
        <TextField label="Note" value={note} onChangeText={setNote} />
      </FormDialog>
    )
  );
};

const appWith = (overTheApp = null) => (
  <NavigationContainer>
    <OverlayHost />
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Notes" component={NoteScreen} />
    </Stack.Navigator>
    {overTheApp}
  </NavigationContainer>
);

const modals = () => screen.UNSAFE_queryAllByType(Modal);
const pressBack = () => act(async () => modals()[0].props.onRequestClose());

beforeEach(() => jest.useFakeTimers());

test("Back asks about typed text in the same Modal, and Discard leaves none", async () => {
  await renderAsync(appWith());
  expect(screen.getByText("On Notes")).toBeOnTheScreen();
  await fireEventAsync.changeText(screen.getByLabelText("Note"), "Rest");
  await pressBack();
  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  expect(modals()).toHaveLength(1);
  expect(screen.queryByLabelText("Note")).toBeNull();

  await pressBack();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Rest");
  await pressBack();
  await fireEventAsync.press(screen.getByRole("button", { name: "Discard and leave" }));
  expect(modals()).toHaveLength(0);
});

test("a dialog over the whole app joins an open one, and can be closed though it fails", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const Broken = () => {
    throw new Error("Broken content");
  };
  const onClose = jest.fn();
  await renderAsync(appWith());
  await screen.rerenderAsync(
    appWith(
      <Dialog title="A link" onClose={onClose}>
        <Broken />
      </Dialog>,
    ),
  );
  expect(modals()).toHaveLength(1);
  expect(screen.getByText("Something went wrong: Broken content")).toBeOnTheScreen();
  await pressBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a right-to-left name is isolated on the screen, and shared with no marks", async () => {
  const sentence = t("flags.seenBy", { name: "דוד" });
  await renderAsync(<Text>{`${sentence} · לוי`}</Text>);
  expect(screen.getByText("Seen by \u2068דוד\u2069 · \u2068לוי\u2069")).toBeOnTheScreen();
  expect(t("flags.seenBy", { name: "O'Neill" })).toBe("Seen by O'Neill");
  await shareText(sentence);
  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ message: "Seen by דוד" }));
});
