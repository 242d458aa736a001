export const enSafety = {};
