export const growLogsApi = {};
