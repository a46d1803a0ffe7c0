// First, so that a sign-in link leaves the address bar before anything else reads it.
import "../src/device/links";
import "../src/device/install";
import "./composingEscape";
import "./zodWithoutEval";
import { AppRegistry } from "react-native";
import { name } from "../app.json";
import App from "../src/app";
import { keepUpToDate } from "../src/device/updates.web";

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById("root") });

// After the launch, whose own files come first.
addEventListener("load", () => {
  // Now rather than at the first icon, by when the network may be gone.
  void document.fonts.load("1em Ionicons");
  if (!__DEV__) void keepUpToDate();
});
