export const occasions = {};
