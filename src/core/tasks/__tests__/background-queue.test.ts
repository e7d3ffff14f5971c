import { createBackgroundQueue } from "../background-queue";
import { yieldToEventLoop } from "../time-slicer";

test("a step starts after the one before it has finished", async () => {
  const events: string[] = [];
  const queue = createBackgroundQueue(2);

  await queue.addStep(() => yieldToEventLoop().then(() => events.push("slow step")));
  await queue.addStep(async () => events.push("fast step"));
  await queue.drain();

  expect(events).toEqual(["slow step", "fast step"]);
});

test("the caller waits only when the queue is full", async () => {
  const events: string[] = [];
  const queue = createBackgroundQueue(1);

  await queue.addStep(() => yieldToEventLoop().then(() => events.push("first step finished")));
  events.push("first step added");
  await queue.addStep(yieldToEventLoop);
  events.push("second step added");

  expect(events).toEqual(["first step added", "first step finished", "second step added"]);
});

test("a failed step rejects the drain", async () => {
  const queue = createBackgroundQueue(2);

  await queue.addStep(() => Promise.reject(new Error("disk-full")));
  await queue.addStep(yieldToEventLoop);

  await expect(queue.drain()).rejects.toThrow("disk-full");
});
