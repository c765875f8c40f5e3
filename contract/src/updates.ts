export const updatesApi = {};

export interface UpdateEvents {
  'update.new': { id: string };
}
