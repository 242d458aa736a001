export const enFeed = {};
