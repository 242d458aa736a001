export const enErrors = {};
