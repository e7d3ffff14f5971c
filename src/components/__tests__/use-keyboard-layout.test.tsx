import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions, TextInput } from "react-native";
import { useKeyboardLayout } from "../use-keyboard-layout";

const WINDOW_HEIGHT_PT = Dimensions.get("window").height;

function showKeyboard(height: number) {
  return act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height } }));
}

/** The scroll view spans 100 to 400 pt of the window, and is scrolled by 50 pt. */
async function renderForm(fieldRect: { top: number; bottom: number }) {
  const { result } = await renderHook(useKeyboardLayout);
  const field = { getBoundingClientRect: () => fieldRect };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce(field as never);
  const scrollView = {
    scrollTop: 50,
    scrollTo: jest.fn(),
    contains: () => true,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
  };
  Object.assign(result.current.scrollViewRef, { current: scrollView });
  return scrollView;
}

test("scrolls a covered field to 8 pt above the scroll view's end", async () => {
  const scrollView = await renderForm({ top: 500, bottom: 600 });

  await showKeyboard(300);

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 258 });
});

test("keeps the start of a field that is taller than the scroll view in view", async () => {
  const scrollView = await renderForm({ top: 500, bottom: 900 });

  await showKeyboard(300);

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 450 });
});

test("does not scroll for a field that is in view", async () => {
  const scrollView = await renderForm({ top: 200, bottom: 300 });

  await showKeyboard(300);

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});

test.each([
  { remainingHeightPt: 500, expected: true },
  { remainingHeightPt: 190, expected: false },
])(
  "hasRoomForFooter is $expected with $remainingHeightPt pt above the keyboard",
  async ({ remainingHeightPt, expected }) => {
    const { result } = await renderHook(useKeyboardLayout);

    await showKeyboard(WINDOW_HEIGHT_PT - remainingHeightPt);

    expect(result.current.hasRoomForFooter).toBe(expected);
  },
);
