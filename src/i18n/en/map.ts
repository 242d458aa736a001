export const enMap = {};
