import { api, type ChatReply, type ProposedAction } from '@market/contract';
import { create } from 'zustand';
import { asProblem, callApi, useBearer } from '@/api';
import { newId } from '@/lib';

/** One message and what came of it. With neither a reply nor a failure, it is on its way. */
export interface Turn {
  id: string;
  request: { text: string; pending?: string; listingId?: string };
  reply?: ChatReply;
  failure?: string;
}

// The conversation lasts while the app is open, and belongs to whoever is signed in.
const useTurns = create<{ turns: Turn[] }>(() => ({ turns: [] }));
useBearer.subscribe(({ token }, before) => token !== before.token && useTurns.setState({ turns: [] }));

function amend(id: string, change: (turn: Turn) => Partial<Turn>) {
  useTurns.setState(({ turns }) => ({
    turns: turns.map((turn) => (turn.id === id ? { ...turn, ...change(turn) } : turn)),
  }));
}

export async function deliver({ id, request }: Turn) {
  amend(id, () => ({ failure: undefined }));
  try {
    const reply = await callApi(api.askAssistant, { body: request });
    amend(id, () => ({ reply }));
  } catch (error) {
    amend(id, () => ({ failure: asProblem(error).message }));
  }
}

/** `listingId` answers the last reply's "Which one?". */
function send(text: string, listingId?: string) {
  const { turns } = useTurns.getState();
  const turn = {
    id: newId(),
    request: { text: text.trim(), pending: turns.at(-1)?.reply?.pending, listingId },
  };
  useTurns.setState({ turns: [...turns, turn] });
  return deliver(turn);
}

export const recordAction = (turnId: string, action: ProposedAction) =>
  amend(turnId, ({ reply }) => ({ reply: reply && { ...reply, action } }));

export function useAssistantChat() {
  const turns = useTurns((state) => state.turns);
  return { turns, send, thinking: turns.some(({ reply, failure }) => !reply && !failure) };
}
