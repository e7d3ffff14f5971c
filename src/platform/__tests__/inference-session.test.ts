import { inference } from "@test/native-library-fakes";
import { CanceledError } from "@/core/tasks/cancellation";
import { createInferenceSession } from "../inference-session";

const SESSION_HANDLE = 5;

async function runModel(signal = new AbortController().signal) {
  inference.createSession.mockResolvedValue(SESSION_HANDLE);
  const session = await createInferenceSession("/model.onnx");
  return session.run({ shape: [1, 2], values: Float32Array.of(1, 2) }, signal);
}

test("returns the native output as a float32 tensor", async () => {
  inference.run.mockResolvedValue({ shape: [2, 1], buffer: Float32Array.of(0.5, 4).buffer });

  expect(await runModel()).toEqual({ shape: [2, 1], values: Float32Array.of(0.5, 4) });
});

test("cancels the native run and rejects without waiting for it", async () => {
  const controller = new AbortController();
  inference.run.mockImplementation(() => new Promise(() => controller.abort()));

  await expect(runModel(controller.signal)).rejects.toThrow(CanceledError);

  expect(inference.cancelRun).toHaveBeenCalledWith(SESSION_HANDLE);
});

test("starts no run with an aborted signal", async () => {
  await expect(runModel(AbortSignal.abort())).rejects.toThrow(CanceledError);

  expect(inference.run).not.toHaveBeenCalled();
});

test("ignores an abort after the run, which would cancel the next one", async () => {
  const controller = new AbortController();
  inference.run.mockResolvedValue({ shape: [0], buffer: new ArrayBuffer(0) });
  await runModel(controller.signal);

  controller.abort();

  expect(inference.cancelRun).not.toHaveBeenCalled();
});

test("reports a failed allocation as out-of-memory", async () => {
  inference.run.mockRejectedValue(new Error("out-of-memory: std::bad_alloc"));

  await expect(runModel()).rejects.toMatchObject({ code: "out-of-memory" });
});
