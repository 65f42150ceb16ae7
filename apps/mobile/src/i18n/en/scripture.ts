export const scripture = {};
