export const marketsApi = {};
