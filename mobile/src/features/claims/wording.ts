import { api, type ClaimStatus, type ListingType } from '@market/contract';
import type { Tint } from '@/ui';

export const CLAIM_READS = [api.listSentClaims, api.listIncomingClaims, api.getRequestInbox];

interface AskingWords {
  action: string;
  send: string;
  example: string;
  /** Comes before the title, on the seller's card. */
  asks: string;
}

export const ASKING_WORDS: Record<ListingType, AskingWords> = {
  sell: {
    action: 'Request',
    send: 'Send request',
    example: 'How much you’d like, and when you can come',
    asks: 'Would like',
  },
  free: { action: 'Claim', send: 'Send claim', example: 'When you can come for it', asks: 'Would like' },
  trade: {
    action: 'Offer a trade',
    send: 'Send offer',
    example: 'What you can give in return',
    asks: 'Offers a trade for',
  },
  wanted: {
    action: 'Offer yours',
    send: 'Send offer',
    example: 'What you have, and how much',
    asks: 'Can help with',
  },
  plot: {
    action: 'Request this plot',
    send: 'Send request',
    example: 'What you’d like to grow',
    asks: 'Would like to grow in',
  },
};

export const CLAIM_TAGS: Record<ClaimStatus, { label: string; tone: Tint }> = {
  pending: { label: 'Waiting', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
  lapsed: { label: 'Lapsed', tone: 'neutral' },
};
