export const draftsApi = {};
