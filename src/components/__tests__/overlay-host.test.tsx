import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { OverlayHost, OverlayPortal } from "../overlay-host";

test("exposes only the topmost overlay to a screen reader", async () => {
  await render(
    <OverlayHost>
      <Text role="heading">Screen</Text>
      <OverlayPortal>
        <Text role="heading">Sheet</Text>
      </OverlayPortal>
      <OverlayPortal>
        <Text role="heading">Dialog</Text>
      </OverlayPortal>
    </OverlayHost>,
  );

  expect(screen.getByRole("heading")).toHaveTextContent("Dialog");
});
