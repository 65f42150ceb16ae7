export const hasPush: boolean = true;
