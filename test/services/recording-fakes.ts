import fs from "node:fs/promises";
import type {
  HelpIndexEntry,
  PreferenceService,
  Services,
  SharedFile,
  VideoOptions,
  VideoWriter,
} from "@/core/services";

interface RecordedFile extends SharedFile {
  /** The content at the time of the call; the app may delete the file afterwards. */
  readonly bytes: Uint8Array;
}

interface RecordedVideo extends VideoOptions {
  readonly frames: Uint8Array[];
  status: "writing" | "finished" | "canceled";
}

/** Everything that the app has handed to the operating system. */
export interface RecordedCalls {
  readonly sharedFiles: RecordedFile[];
  readonly savedFiles: RecordedFile[];
  readonly videos: RecordedVideo[];
  readonly mailtoUrls: string[];
  readonly copiedTexts: string[];
  readonly helpIndexEntries: HelpIndexEntry[];
}

type RecordingFakes = Pick<
  Services,
  "share" | "createVideoWriter" | "openMailDraft" | "copyText" | "indexHelpArticles"
> & { readonly recorded: RecordedCalls };

async function recordFile(recordedFiles: RecordedFile[], file: SharedFile): Promise<void> {
  recordedFiles.push({ ...file, bytes: new Uint8Array(await fs.readFile(file.path)) });
}

function recordVideo(videos: RecordedVideo[], options: VideoOptions): VideoWriter {
  const video: RecordedVideo = { ...options, frames: [], status: "writing" };
  videos.push(video);
  return {
    appendFrame: async (rgbaPixels) => void video.frames.push(new Uint8Array(rgbaPixels)),
    async finish() {
      await fs.writeFile(options.outputPath, `${video.frames.length} frames`);
      video.status = "finished";
    },
    async cancel() {
      video.status = "canceled";
    },
  };
}

export function createRecordingFakes(): RecordingFakes {
  const recorded: RecordedCalls = {
    sharedFiles: [],
    savedFiles: [],
    videos: [],
    mailtoUrls: [],
    copiedTexts: [],
    helpIndexEntries: [],
  };
  return {
    recorded,
    share: {
      shareFile: (file) => recordFile(recorded.sharedFiles, file),
      saveFile: (file) => recordFile(recorded.savedFiles, file).then(() => "completed"),
    },
    createVideoWriter: async (options) => recordVideo(recorded.videos, options),
    async openMailDraft(mailtoUrl) {
      recorded.mailtoUrls.push(mailtoUrl);
      return true;
    },
    copyText: async (text) => void recorded.copiedTexts.push(text),
    indexHelpArticles: async (entries) => void recorded.helpIndexEntries.push(...entries),
  };
}

export function createMemoryPreferences(): PreferenceService {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async (key) => void valueByKey.delete(key),
  };
}
