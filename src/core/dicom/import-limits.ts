/** Input past one of these limits is refused. docs/dicom.md lists them for users. */
export const MAX_FILE_COUNT = 20_000;
export const MAX_TOTAL_FRAME_COUNT = 50_000;
export const MAX_INFLATED_BYTE_LENGTH = 8_000_000_000;
export const MAX_HEADER_BYTE_LENGTH = 64_000_000;
export const MAX_SEQUENCE_DEPTH = 32;
export const MAX_RETAINED_ITEM_COUNT = 100_000;
/** The most columns, rows or slices in a series. */
export const MAX_DIMENSION = 4096;
