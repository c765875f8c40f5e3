import { z } from 'zod';
import { AIDraft, DRAFT_LIMITS } from './drafts';
import { endpoint } from './endpoint';
import { Id, IdParam, MediaKey, typedText } from './fields';

export const CHAT_LIMITS = { characters: 2000, actionLifeHours: 24 } as const;

const ChatText = typedText('Your message', CHAT_LIMITS.characters);

export const ChatRequest = z
  .object({
    text: ChatText.optional(),
    /** With pictures, the reply is their drafts, and the text is only a caption. */
    photoKeys: z.array(MediaKey).max(DRAFT_LIMITS.batch, 'Send 20 pictures at most').optional(),
    /** The last reply's `pending`, so that a short answer such as "$4" completes it. */
    pending: z
      .string()
      .max(5 * CHAT_LIMITS.characters)
      .optional(),
    /** The listing picked from a reply's `choices`. */
    listingId: Id.optional(),
  })
  .refine(({ text, photoKeys }) => text || photoKeys?.length, {
    path: ['text'],
    error: 'Type a message or add a photo',
  });
export type ChatRequest = z.infer<typeof ChatRequest>;

export const ProposedAction = z.object({
  id: Id,
  summary: z.string(),
  status: z.enum(['proposed', 'confirmed', 'cancelled']),
});
export type ProposedAction = z.infer<typeof ProposedAction>;

export const ChatReply = z.object({
  text: z.string(),
  drafts: z.array(AIDraft),
  /** Price lists whose writing could not be read. */
  unreadablePhotoKeys: z.array(MediaKey).optional(),
  /** Changes nothing until it is confirmed. */
  action: ProposedAction.optional(),
  /** The request that this reply asks about. Send it back with the answer. */
  pending: z.string().optional(),
  /** The listings that the request could mean. */
  choices: z.array(z.object({ listingId: Id, label: z.string() })).optional(),
  /** The screen that tells more. */
  screen: z.enum(['planner', 'notebook', 'market']).optional(),
});
export type ChatReply = z.infer<typeof ChatReply>;

const onAction = { method: 'POST', access: 'neighbor', params: IdParam, reply: ProposedAction } as const;

export const assistantApi = {
  askAssistant: endpoint({
    method: 'POST',
    path: '/ai/chat',
    summary: 'Ask a question, ask for a change to a listing, or send pictures for drafts',
    access: 'neighbor',
    body: ChatRequest,
    reply: ChatReply,
  }),
  confirmAction: endpoint({
    ...onAction,
    path: '/ai/actions/:id/confirm',
    summary: 'Apply a proposed change, once. 409 if it was answered, or its listing has changed since',
  }),
  cancelAction: endpoint({
    ...onAction,
    path: '/ai/actions/:id/cancel',
    summary: 'Drop a proposed change',
  }),
};
