export const enNetwork = {};
