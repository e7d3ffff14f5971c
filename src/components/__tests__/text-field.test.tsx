import { fireEvent, render, screen } from "@testing-library/react-native";
import { TextField } from "../text-field";

test("keeps typed text until its value arrives", async () => {
  await render(<TextField label="Name" value="MB" />);

  await fireEvent.changeText(screen.getByLabelText("Name"), "MB2");

  expect(screen.getByLabelText("Name")).toHaveProp("value", "MB2");
});

test("replaces typed text with a new value", async () => {
  await render(<TextField label="Name" value="MB" />);
  await fireEvent.changeText(screen.getByLabelText("Name"), "MB2");

  await screen.rerender(<TextField label="Name" value="" />);

  expect(screen.getByLabelText("Name")).toHaveProp("value", "");
});
