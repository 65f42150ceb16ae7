/** Typing here brings up a keyboard that takes half the screen. */
export const hasTouchScreen: boolean = true;
