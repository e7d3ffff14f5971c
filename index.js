// uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";
import { createElement } from "react";
import { AppRegistry } from "react-native";
import { App } from "@/app";
import { createPhoneServices } from "@/platform/phone-services";
import { startPlatform } from "@/platform/start-platform";
import { name as appName } from "./app.json";

startPlatform();
const services = createPhoneServices();

function PhoneApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
