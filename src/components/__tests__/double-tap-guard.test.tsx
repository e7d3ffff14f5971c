import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ComponentProps } from "react";
import { DoubleTapGuard } from "../double-tap-guard";
import { Touchable } from "../touchable";

const TAP_EVENT = { nativeEvent: { pageX: 100, pageY: 200 } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function countPresses(
  intervalMs: number,
  props: ComponentProps<typeof Touchable> = {},
  event: object = TAP_EVENT,
) {
  const onPress = jest.fn();
  await render(
    <DoubleTapGuard>
      <Touchable aria-label="Control" onPress={onPress} {...props} />
    </DoubleTapGuard>,
  );
  await fireEvent(screen.getByLabelText("Control"), "press", event);
  await act(() => jest.advanceTimersByTime(intervalMs));
  await fireEvent(screen.getByLabelText("Control"), "press", event);
  return onPress.mock.calls.length;
}

test("a double tap presses a button once", async () => {
  expect(await countPresses(150)).toBe(1);
});

test("two separate taps press a button twice", async () => {
  expect(await countPresses(400)).toBe(2);
});

test("a double tap presses a repeatable button twice", async () => {
  expect(await countPresses(150, { isRepeatable: true })).toBe(2);
});

test("a double tap toggles a switch twice", async () => {
  expect(await countPresses(150, { role: "switch" })).toBe(2);
});

test("every press of a screen reader counts", async () => {
  expect(await countPresses(150, {}, { nativeEvent: {} })).toBe(2);
});
