/** Puts a browser's own bars away while the caller is mounted. An app has none. */
export function useWholeDisplay(): void {}
