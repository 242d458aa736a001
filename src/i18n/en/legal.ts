export const enLegal = {};
