export const enChat = {};
