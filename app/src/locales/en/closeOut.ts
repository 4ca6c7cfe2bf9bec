export const closeOut = {};
