import { sourceAccess } from "@test/native-library-fakes";
import { setImmediate as flushPromises } from "node:timers/promises";
import { createOpenedFileSubscriber } from "../opened-files";

test("reports the file that launched the app", async () => {
  const listener = jest.fn();
  sourceAccess.takeOpenedKeys.mockResolvedValueOnce(["key-1"]);

  createOpenedFileSubscriber()(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[{ uri: "key-1", isDirectory: false }]]);
});

test("reports a file that is opened while the app runs", async () => {
  const listener = jest.fn();
  createOpenedFileSubscriber()(listener);
  const [emitFileOpened] = sourceAccess.onFileOpened.mock.calls[0];
  sourceAccess.takeOpenedKeys.mockResolvedValueOnce(["key-2"]);

  await emitFileOpened();

  expect(listener.mock.calls).toEqual([[{ uri: "key-2", isDirectory: false }]]);
});

test("keeps a file for the next listener when the first one leaves before delivery", async () => {
  const subscribe = createOpenedFileSubscriber();
  const nextListener = jest.fn();
  sourceAccess.takeOpenedKeys.mockResolvedValueOnce(["key-1"]);
  const unsubscribe = subscribe(jest.fn());
  unsubscribe();
  await flushPromises();

  subscribe(nextListener);
  await flushPromises();

  expect(nextListener).toHaveBeenCalledTimes(1);
});
