import { createTimeSlicer, setTaskScheduler } from "../time-slicer";

const scheduleTask = jest.fn((task: () => void) => task());

beforeAll(() => {
  jest.useFakeTimers();
  setTaskScheduler(scheduleTask);
});

beforeEach(() => {
  jest.advanceTimersByTime(1000);
  scheduleTask.mockClear();
});

async function runLoop(durationMs: number) {
  const yieldIfDue = createTimeSlicer();
  jest.advanceTimersByTime(durationMs);
  await yieldIfDue();
}

test("a short loop does not yield", async () => {
  await runLoop(10);

  expect(scheduleTask).not.toHaveBeenCalled();
});

test("short loops in succession share one time slice", async () => {
  await runLoop(10);
  await runLoop(10);

  expect(scheduleTask).toHaveBeenCalledTimes(1);
});
