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

test("registers Lamina, which reaches an interactive screen on a fresh install", async () => {
  const PhoneApp = getComponent();

  await render(<PhoneApp />);

  expect(appName).toBe("Lamina");
  expect(await screen.findAllByText(/Open a DICOM file or folder|not validated/i)).not.toEqual([]);
});
