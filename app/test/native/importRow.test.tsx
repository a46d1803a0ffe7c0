import { NavigationContainer } from "@react-navigation/native";
import { renderAsync, screen } from "@testing-library/react-native";
import "../../src/locales/i18n";
import { ImportSection } from "../../src/pages/settings/import/importSection";
import { SignedInContext } from "../../src/state/account/useSignedIn";

test("the phone apps say where to import, and offer no button", async () => {
  await renderAsync(
    <SignedInContext value={{ serverUrl: "https://club.example" }}>
      <NavigationContainer>
        <ImportSection />
      </NavigationContainer>
    </SignedInContext>,
  );
  expect(screen.getByText(/open https:\/\/club\.example in a browser/)).toBeTruthy();
  expect(screen.queryByRole("button")).toBeNull();
});
