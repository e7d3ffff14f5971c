import type { TgpuRoot } from "typegpu";
import { concatenateBytes, createDataView } from "@/core/files/byte-arrays";
import type { CodecService } from "@/core/services";
import type { RgbaImage } from "../drawing/canvas-pixels";
import { packPngScanlines } from "./rgb-samples";

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** 8 bits a sample, RGB, deflate, standard filters, not interlaced. */
const HEADER_FORMAT_FIELDS = Uint8Array.of(8, 2, 0, 0, 0);

function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  createDataView(bytes).setUint32(0, value);
  return bytes;
}

async function encodeChunk(
  codecs: CodecService,
  type: string,
  content: Uint8Array,
): Promise<Uint8Array[]> {
  const typeBytes = new TextEncoder().encode(type);
  const body = concatenateBytes([typeBytes, content]);
  return [encodeUint32(content.length), body, encodeUint32(await codecs.computeCrc32(body, 0))];
}

/**
 * Filters on the GPU and compresses on a native thread. Skia's encoder does both in one call on the
 * JavaScript thread, which a full-size image would block.
 */
export async function encodePng(
  root: TgpuRoot,
  codecs: CodecService,
  image: RgbaImage,
): Promise<Uint8Array> {
  const header = concatenateBytes([
    encodeUint32(image.widthPx),
    encodeUint32(image.heightPx),
    HEADER_FORMAT_FIELDS,
  ]);
  const compressedRows = await codecs.deflateZlib(await packPngScanlines(root, image));
  return concatenateBytes([
    SIGNATURE,
    ...(await encodeChunk(codecs, "IHDR", header)),
    ...(await encodeChunk(codecs, "IDAT", new Uint8Array(compressedRows))),
    ...(await encodeChunk(codecs, "IEND", new Uint8Array(0))),
  ]);
}
