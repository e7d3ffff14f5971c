const HEADER_BYTE_LENGTH = 64;
const MAX_RUN_LENGTH = 128;

function countRepeats(row: Uint8Array, startIndex: number): number {
  let count = 1;
  while (count < MAX_RUN_LENGTH && row[startIndex + count] === row[startIndex]) count++;
  return count;
}

function encodePackBits(row: Uint8Array): Uint8Array {
  const output = Buffer.allocUnsafe(row.length * 2);
  let outputIndex = 0;
  for (let index = 0; index < row.length;) {
    const repeatCount = countRepeats(row, index);
    if (repeatCount > 1) {
      output[outputIndex++] = 257 - repeatCount;
      output[outputIndex++] = row[index];
      index += repeatCount;
      continue;
    }
    const controlIndex = outputIndex++;
    const endIndex = Math.min(row.length, index + MAX_RUN_LENGTH);
    do output[outputIndex++] = row[index++];
    while (index < endIndex && countRepeats(row, index) < 3);
    output[controlIndex] = outputIndex - controlIndex - 2;
  }
  return output.subarray(0, outputIndex);
}

function encodeSegment(plane: Uint8Array, columnCount: number): Uint8Array {
  const rows = Array.from({ length: plane.length / columnCount }, (_, row) =>
    encodePackBits(plane.subarray(row * columnCount, (row + 1) * columnCount)),
  );
  const byteLength = rows.reduce((total, row) => total + row.length, 0);
  return Buffer.concat(rows, byteLength + (byteLength % 2));
}

/** Encodes little-endian pixels as one DICOM RLE fragment (PS3.5, annex G). */
export function encodeRleFrame(
  pixels: Uint8Array,
  bytesPerPixel: number,
  columnCount: number,
): Uint8Array {
  const header = Buffer.alloc(HEADER_BYTE_LENGTH);
  header.writeUInt32LE(bytesPerPixel, 0);
  let byteOffset = HEADER_BYTE_LENGTH;
  const segments = Array.from({ length: bytesPerPixel }, (_, segmentIndex) => {
    const plane = new Uint8Array(pixels.length / bytesPerPixel);
    const byteIndex = bytesPerPixel - 1 - segmentIndex;
    for (let index = 0; index < plane.length; index++) {
      plane[index] = pixels[index * bytesPerPixel + byteIndex];
    }
    const segment = encodeSegment(plane, columnCount);
    header.writeUInt32LE(byteOffset, 4 + segmentIndex * 4);
    byteOffset += segment.length;
    return segment;
  });
  return Buffer.concat([header, ...segments]);
}
