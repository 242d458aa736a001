export const enProfiles = {};
