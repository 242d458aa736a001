export const enComposer = {};
