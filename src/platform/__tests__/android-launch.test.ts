import "@test/native-library-fakes";
import { yieldToEventLoop } from "@/core/tasks/time-slicer";
import { startPlatform } from "../start-platform";

test("loads the services without react-native-blob-util, which Android does not link", () => {
  jest.doMock("react-native-blob-util", () => {
    throw new Error("The native module is not available");
  });

  expect(() => jest.requireActual("../phone-services")).not.toThrow();
});

test("resumes a long job without a timer, which Android stops in the background", async () => {
  const requestIdleCallback = jest.fn(queueMicrotask);
  Object.assign(globalThis, { requestIdleCallback });
  startPlatform();

  await yieldToEventLoop();

  expect(requestIdleCallback).toHaveBeenCalledTimes(1);
});
