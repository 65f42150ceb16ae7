const megabyte = 1_000_000;

/** Each is far above real use. Attachments count toward `streamedBytes` only. */
export const importLimits = {
  /** An Evernote file, which is never held whole. */
  streamedBytes: 4000 * megabyte,
  /** A JSON, CSV or HTML file, and a document or a zip that lies inside a zip. */
  wholeBytes: 250 * megabyte,
  /** One note as its app stored it, markup included. */
  noteBytes: 10 * megabyte,
  /** One picture, before it is made smaller. */
  pictureBytes: 50 * megabyte,
  /** The writing of one import, which is held until it is saved. */
  characters: 250 * megabyte,
  notes: 100_000,
  skipped: 500_000,
  zipEntries: 200_000,
  /** A zip may unpack to this many bytes, or to `zipRatio` times its size if that is more. */
  zipBytes: 100 * megabyte,
  zipRatio: 100,
  zipDepth: 3,
  frontMatterCharacters: 200_000,
  markupDepth: 1000,
  /** Recovering from each one in a table can mean reading on to its end. */
  strayQuotes: 100,
} as const;
