/** A phone's own Back reaches a modal through `onRequestClose`. */
export function useBrowserBack(_run: (() => void) | null): void {}
