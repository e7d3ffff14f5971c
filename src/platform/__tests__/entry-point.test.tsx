import "@test/native-library-fakes";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
jest.requireActual("../../../index");
const [appName, getComponent] = registerComponent.mock.calls[0];

test("registers the component that both native projects start", () => {
  expect(appName).toBe("Lamina");
});

test("shows the disclaimer on a fresh install", async () => {
  const PhoneApp = getComponent();

  await render(<PhoneApp />);

  expect(await screen.findByRole("button", { name: "I understand" })).toBeOnTheScreen();
});
