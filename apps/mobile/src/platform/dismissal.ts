/** iOS cannot present or dismiss a modal in the frame in which another is dismissed. */
export const dismissalMs = 120;
