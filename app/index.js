// First, because uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";
import "react-native-gesture-handler";
// These listen from the start, for a tap that comes before any screen exists.
import "./src/device/links";
import "./src/device/reminders";
import { AppRegistry } from "react-native";
import { name } from "./app.json";
import App from "./src/app";
import { removeLeftoverDownloads } from "./src/device/files";

AppRegistry.registerComponent(name, () => App);
removeLeftoverDownloads();
