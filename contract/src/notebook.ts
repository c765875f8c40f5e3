export const notebookApi = {};
