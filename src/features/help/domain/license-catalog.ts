export interface LicenseEntry {
  /** Unique in the catalog. */
  readonly name: string;
  /** An SPDX expression, or the terms in words. */
  readonly license: string;
  /** The version of a package, or the authors of anything else. */
  readonly credit: string;
  /** An index into `texts`, which entries with the same text share. */
  readonly textIndex: number;
}

/** The shape of data/licenses.json, which `npm run generate:licenses` writes. */
export interface LicenseCatalog {
  readonly sections: readonly { readonly title: string; readonly data: readonly LicenseEntry[] }[];
  readonly texts: readonly string[];
}
