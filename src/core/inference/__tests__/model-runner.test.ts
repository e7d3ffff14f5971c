import { createFakeModelRunner } from "@test/fakes/fake-model-runner";
import { CanceledError } from "@/core/tasks/cancellation";
import { yieldToEventLoop } from "@/core/tasks/time-slicer";
import { createModelRunner } from "../model-runner";

test("cancel rejects the run without waiting for its pipeline", async () => {
  const runner = createFakeModelRunner("proposal", "delayed");

  const run = runner.run(null, () => runner.cancel());

  await expect(run).rejects.toBeInstanceOf(CanceledError);
});

test("a canceled pipeline reports no more progress", async () => {
  const fractions: number[] = [];
  const runner = createModelRunner((_target, { onProgress }) => {
    onProgress(0.25);
    runner.cancel();
    onProgress(0.75);
    return Promise.resolve();
  });

  await Promise.allSettled([runner.run(null, (fraction) => fractions.push(fraction))]);

  expect(fractions).toEqual([0.25]);
});

test("a new run starts only after the canceled pipeline has ended", async () => {
  const events: string[] = [];
  const runner = createModelRunner(async (name: string, { onProgress }) => {
    events.push(`start ${name}`);
    onProgress(0.5);
    await yieldToEventLoop();
    events.push(`end ${name}`);
  });
  await Promise.allSettled([runner.run("first", () => runner.cancel())]);

  await runner.run("second", jest.fn());

  expect(events).toEqual(["start first", "end first", "start second", "end second"]);
});
