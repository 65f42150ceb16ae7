export const hasTouchScreen: boolean = matchMedia('(pointer: coarse)').matches;
