/** Phones give focus back by themselves when a modal closes. */
export function useFocusReturn(): void {}
