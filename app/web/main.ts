import { AppRegistry } from "react-native";
import App from "../src/app";

AppRegistry.registerComponent("AthleteMonitor", () => App);
AppRegistry.runApplication("AthleteMonitor", { rootTag: document.getElementById("root") });
