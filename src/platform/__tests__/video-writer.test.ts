import { videoEncoder } from "@test/native-library-fakes";
import { AppState } from "react-native";
import { createVideoWriter } from "../video-writer";

const OPTIONS = { outputPath: "/caches/a.mp4", widthPx: 2, heightPx: 2, framesPerSecond: 30 };
const [[, changeAppState]] = jest.mocked(AppState.addEventListener).mock.calls;

test("sends only a frame's bytes when it is part of a larger buffer", async () => {
  const writer = await createVideoWriter(OPTIONS);
  const frame = new Uint8Array(48).subarray(16, 32).fill(9);

  await writer.appendFrame(frame);

  const [, buffer] = videoEncoder.appendFrame.mock.calls[0];
  expect(new Uint8Array(buffer)).toEqual(new Uint8Array(16).fill(9));
});

test("reports a failure after the app was in the background as an interruption", async () => {
  const writer = await createVideoWriter(OPTIONS);
  changeAppState("background");
  videoEncoder.finish.mockRejectedValue(new Error("failed: AVFoundationErrorDomain -11847"));

  await expect(writer.finish()).rejects.toMatchObject({ name: "VideoInterruptedError" });
});

test("reports a full disk as such after the app was in the background", async () => {
  const writer = await createVideoWriter(OPTIONS);
  changeAppState("background");
  videoEncoder.finish.mockRejectedValue(new Error("disk-full: AVFoundationErrorDomain -11807"));

  await expect(writer.finish()).rejects.toMatchObject({ code: "disk-full" });
});

test("reports no interruption for a writer that was created after the app returned", async () => {
  changeAppState("background");
  changeAppState("active");
  const writer = await createVideoWriter(OPTIONS);
  videoEncoder.finish.mockRejectedValue(new Error("failed: AVFoundationErrorDomain -11800"));

  await expect(writer.finish()).rejects.toMatchObject({ name: "ServiceError" });
});
