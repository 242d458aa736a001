export const enAuth = {};
