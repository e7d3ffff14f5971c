/** What the app contains besides npm packages. */

export interface Credit {
  readonly name: string;
  readonly license: string;
  readonly credit: string;
  /** Relative to the repository. Without it, the text is that of the SPDX id in `license`. */
  readonly textPath?: string;
}

export const TRAINING_DATA_CREDITS: readonly Credit[] = [
  {
    name: "DentVoxel",
    license: "CC-BY-4.0",
    credit: "Zhou, Xu and Tarce, doi:10.6084/m9.figshare.31239889",
  },
  {
    name: "MMDental",
    license: "CC-BY-4.0",
    credit: "Wang et al., doi:10.6084/m9.figshare.28505276",
  },
  { name: "Dental-CBCT-Viewer scan", license: "MIT", credit: "2026 Zoltán Dul" },
  { name: "dental-scan-viewer scan", license: "MIT", credit: "2026 Tatenda Zhou" },
  {
    name: "3D Slicer sample data",
    license: "Donated for use without restrictions",
    credit: "3D Slicer",
  },
  {
    name: "Dundee tooth shapes",
    license: "CC-BY-4.0",
    credit: "University of Dundee, School of Dentistry",
  },
  {
    name: "TotalSegmentator",
    license: "Apache-2.0",
    credit: "Its teeth model, trained on ToothFairy3, made training labels",
  },
  { name: "TAPSeg", license: "Apache-2.0", credit: "Its model made pulp training labels" },
  { name: "DentalSegmentator", license: "CC-BY-4.0", credit: "Its model made training labels" },
];

export const FONT_CREDITS: readonly Credit[] = [
  {
    name: "Lexend",
    license: "OFL-1.1",
    credit: "The Lexend Project Authors",
    textPath: "assets/fonts/Lexend-LICENSE.txt",
  },
  {
    name: "Source Sans 3",
    license: "OFL-1.1",
    credit: "Adobe",
    textPath: "assets/fonts/SourceSans3-LICENSE.txt",
  },
];

const META = "Meta Platforms, Inc. and affiliates";

export const NATIVE_LIBRARY_CREDITS: readonly Credit[] = [
  { name: "ONNX Runtime", license: "MIT", credit: "Microsoft Corporation" },
  { name: "Dawn", license: "BSD-3-Clause", credit: "The Dawn and Tint Authors" },
  { name: "Skia", license: "BSD-3-Clause", credit: "Google Inc." },
  { name: "OpenSSL", license: "Apache-2.0", credit: "The OpenSSL Project Authors" },
  { name: "zlib", license: "Zlib", credit: "Jean-loup Gailly and Mark Adler" },
  { name: "Hermes", license: "MIT", credit: META },
  { name: "Yoga", license: "MIT", credit: META },
  { name: "Fresco", license: "MIT", credit: META },
  { name: "Folly", license: "Apache-2.0", credit: META },
  { name: "fbjni and SoLoader", license: "Apache-2.0", credit: META },
  { name: "Boost", license: "BSL-1.0", credit: "The Boost authors" },
  { name: "glog", license: "BSD-3-Clause", credit: "Google Inc." },
  { name: "double-conversion", license: "BSD-3-Clause", credit: "The V8 project authors" },
  { name: "fmt", license: "MIT", credit: "Victor Zverovich and {fmt} contributors" },
  { name: "fast_float", license: "MIT", credit: "The fast_float authors" },
  { name: "AndroidX", license: "Apache-2.0", credit: "The Android Open Source Project" },
  { name: "Kotlin", license: "Apache-2.0", credit: "JetBrains s.r.o." },
  { name: "OkHttp and Okio", license: "Apache-2.0", credit: "Square, Inc." },
];
