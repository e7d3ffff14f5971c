// uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";
import { createElement } from "react";
import { AppRegistry } from "react-native";
import { App } from "@/app";
import { createPhoneServices } from "@/platform/phone-services";
import { name as appName } from "./app.json";

const services = createPhoneServices();

function PhoneApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
