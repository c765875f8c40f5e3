export const followingApi = {};
