export const enValidation = {};
