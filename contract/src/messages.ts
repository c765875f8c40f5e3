export const messagesApi = {};

export interface MessageEvents {
  'message.new': { id: string };
}
