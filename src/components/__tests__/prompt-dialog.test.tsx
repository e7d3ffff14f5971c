import { screen, userEvent } from "@testing-library/react-native";
import { renderWithServices } from "@test/render-with-services";
import { OverlayHost } from "../overlay-host";
import { PromptDialog } from "../prompt-dialog";

/** Returns the dialog's `onClose`. */
async function cancelNote(typedText: string) {
  const onClose = jest.fn();
  await renderWithServices(
    <OverlayHost>
      <PromptDialog
        title="Add a note"
        fieldLabel="Note"
        isMultiline
        onSubmit={jest.fn()}
        onClose={onClose}
      />
    </OverlayHost>,
  );
  await userEvent.paste(screen.getByLabelText("Note"), typedText);
  await userEvent.press(screen.getByRole("button", { name: "Cancel" }));
  return onClose;
}

test("an unchanged note closes without a question", async () => {
  expect(await cancelNote("")).toHaveBeenCalled();
});

test("a typed note stays open after Cancel", async () => {
  expect(await cancelNote("Thin buccal plate")).not.toHaveBeenCalled();
});

test("a typed note closes once it is discarded", async () => {
  const onClose = await cancelNote("Thin buccal plate");

  await userEvent.press(screen.getByRole("button", { name: "Discard" }));

  expect(onClose).toHaveBeenCalled();
});
