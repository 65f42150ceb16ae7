/** A phone's text field is native, and needs no warming. */
export function useWarmSurface(): void {}
