export const enProfileForm = {};
