export const enPosts = {};
