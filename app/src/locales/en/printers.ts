export const printers = {};
