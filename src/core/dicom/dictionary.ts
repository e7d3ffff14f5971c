/** The attributes that Lamina reads or writes (DICOM PS3.6), in ascending tag order. */
export const DICTIONARY = {
  FileMetaInformationGroupLength: { tag: 0x00020000, vr: "UL" },
  FileMetaInformationVersion: { tag: 0x00020001, vr: "OB" },
  MediaStorageSOPClassUID: { tag: 0x00020002, vr: "UI" },
  MediaStorageSOPInstanceUID: { tag: 0x00020003, vr: "UI" },
  TransferSyntaxUID: { tag: 0x00020010, vr: "UI" },
  ImplementationClassUID: { tag: 0x00020012, vr: "UI" },
  SpecificCharacterSet: { tag: 0x00080005, vr: "CS" },
  ImageType: { tag: 0x00080008, vr: "CS" },
  SOPClassUID: { tag: 0x00080016, vr: "UI" },
  SOPInstanceUID: { tag: 0x00080018, vr: "UI" },
  SyntheticData: { tag: 0x0008001c, vr: "CS" },
  StudyDate: { tag: 0x00080020, vr: "DA" },
  SeriesDate: { tag: 0x00080021, vr: "DA" },
  AcquisitionDate: { tag: 0x00080022, vr: "DA" },
  ContentDate: { tag: 0x00080023, vr: "DA" },
  AcquisitionDateTime: { tag: 0x0008002a, vr: "DT" },
  StudyTime: { tag: 0x00080030, vr: "TM" },
  ContentTime: { tag: 0x00080033, vr: "TM" },
  AccessionNumber: { tag: 0x00080050, vr: "SH" },
  Modality: { tag: 0x00080060, vr: "CS" },
  ConversionType: { tag: 0x00080064, vr: "CS" },
  Manufacturer: { tag: 0x00080070, vr: "LO" },
  ReferringPhysicianName: { tag: 0x00080090, vr: "PN" },
  SeriesDescription: { tag: 0x0008103e, vr: "LO" },
  ReferencedSOPClassUID: { tag: 0x00081150, vr: "UI" },
  ReferencedSOPInstanceUID: { tag: 0x00081155, vr: "UI" },
  ReferencedFrameNumber: { tag: 0x00081160, vr: "IS" },
  DerivationDescription: { tag: 0x00082111, vr: "ST" },
  SourceImageSequence: { tag: 0x00082112, vr: "SQ" },
  PatientName: { tag: 0x00100010, vr: "PN" },
  PatientID: { tag: 0x00100020, vr: "LO" },
  PatientBirthDate: { tag: 0x00100030, vr: "DA" },
  PatientSex: { tag: 0x00100040, vr: "CS" },
  BodyPartExamined: { tag: 0x00180015, vr: "CS" },
  SliceThickness: { tag: 0x00180050, vr: "DS" },
  KVP: { tag: 0x00180060, vr: "DS" },
  SpacingBetweenSlices: { tag: 0x00180088, vr: "DS" },
  SoftwareVersions: { tag: 0x00181020, vr: "LO" },
  PatientPosition: { tag: 0x00185100, vr: "CS" },
  StudyInstanceUID: { tag: 0x0020000d, vr: "UI" },
  SeriesInstanceUID: { tag: 0x0020000e, vr: "UI" },
  StudyID: { tag: 0x00200010, vr: "SH" },
  SeriesNumber: { tag: 0x00200011, vr: "IS" },
  AcquisitionNumber: { tag: 0x00200012, vr: "IS" },
  InstanceNumber: { tag: 0x00200013, vr: "IS" },
  PatientOrientation: { tag: 0x00200020, vr: "CS" },
  ImagePositionPatient: { tag: 0x00200032, vr: "DS" },
  ImageOrientationPatient: { tag: 0x00200037, vr: "DS" },
  FrameOfReferenceUID: { tag: 0x00200052, vr: "UI" },
  PositionReferenceIndicator: { tag: 0x00201040, vr: "LO" },
  ImageComments: { tag: 0x00204000, vr: "LT" },
  PlanePositionSequence: { tag: 0x00209113, vr: "SQ" },
  PlaneOrientationSequence: { tag: 0x00209116, vr: "SQ" },
  SamplesPerPixel: { tag: 0x00280002, vr: "US" },
  PhotometricInterpretation: { tag: 0x00280004, vr: "CS" },
  PlanarConfiguration: { tag: 0x00280006, vr: "US" },
  NumberOfFrames: { tag: 0x00280008, vr: "IS" },
  Rows: { tag: 0x00280010, vr: "US" },
  Columns: { tag: 0x00280011, vr: "US" },
  PixelSpacing: { tag: 0x00280030, vr: "DS" },
  BitsAllocated: { tag: 0x00280100, vr: "US" },
  BitsStored: { tag: 0x00280101, vr: "US" },
  HighBit: { tag: 0x00280102, vr: "US" },
  PixelRepresentation: { tag: 0x00280103, vr: "US" },
  PixelPaddingValue: { tag: 0x00280120, vr: "US" },
  BurnedInAnnotation: { tag: 0x00280301, vr: "CS" },
  WindowCenter: { tag: 0x00281050, vr: "DS" },
  WindowWidth: { tag: 0x00281051, vr: "DS" },
  RescaleIntercept: { tag: 0x00281052, vr: "DS" },
  RescaleSlope: { tag: 0x00281053, vr: "DS" },
  RescaleType: { tag: 0x00281054, vr: "LO" },
  PixelMeasuresSequence: { tag: 0x00289110, vr: "SQ" },
  PixelValueTransformationSequence: { tag: 0x00289145, vr: "SQ" },
  SharedFunctionalGroupsSequence: { tag: 0x52009229, vr: "SQ" },
  PerFrameFunctionalGroupsSequence: { tag: 0x52009230, vr: "SQ" },
  FloatPixelData: { tag: 0x7fe00008, vr: "OF" },
  DoubleFloatPixelData: { tag: 0x7fe00009, vr: "OD" },
  PixelData: { tag: 0x7fe00010, vr: "OW" },
} as const;

export type Keyword = keyof typeof DICTIONARY;

export type SequenceKeyword = {
  [Key in Keyword]: (typeof DICTIONARY)[Key]["vr"] extends "SQ" ? Key : never;
}[Keyword];

export const KEYWORDS = Object.keys(DICTIONARY) as readonly Keyword[];

export function isSequenceKeyword(keyword: Keyword): keyword is SequenceKeyword {
  return DICTIONARY[keyword].vr === "SQ";
}

export const ITEM_TAG = 0xfffee000;
export const ITEM_DELIMITER_TAG = 0xfffee00d;
export const SEQUENCE_DELIMITER_TAG = 0xfffee0dd;
export const UNDEFINED_LENGTH = 0xffffffff;
export const PREAMBLE_BYTE_LENGTH = 128;
export const FILE_PREFIX = "DICM";

/** The VRs whose explicit header has a 32-bit length. */
export const LONG_LENGTH_VRS: ReadonlySet<string> = new Set(
  "OB OD OF OL OV OW SQ SV UC UN UR UT UV".split(" "),
);
