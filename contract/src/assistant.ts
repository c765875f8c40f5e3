export const assistantApi = {};
