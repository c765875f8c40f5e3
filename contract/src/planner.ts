export const plannerApi = {};
