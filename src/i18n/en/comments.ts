export const enComments = {};
