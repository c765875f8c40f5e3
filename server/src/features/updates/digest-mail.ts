import { api, pathOf } from '@market/contract';
import pluralize from 'pluralize';
import type { Mail } from '../../platform/mail';
import type { DigestLine } from './digest-lines';

export const MOST_LINES = 30;

interface Digest {
  to: string;
  updates: DigestLine[];
  conversations: DigestLine[];
  unsubscribeToken: string;
}

/** Users' words go only in the plain-text body, never in a header. */
export function digestMail(
  base: string,
  { to, updates, conversations, unsubscribeToken: token }: Digest,
): Mail {
  const section = (heading: string, lines: DigestLine[], rest: string) => {
    const shown =
      lines.length > MOST_LINES ? [...lines.slice(0, MOST_LINES), { text: 'And more', link: rest }] : lines;
    return shown.length > 0 ? [heading, ...shown.map(({ text, link }) => `${text}\n${base}${link}`)] : [];
  };
  const counted = (lines: DigestLine[], thing: string) =>
    lines.length > MOST_LINES
      ? `Over ${MOST_LINES} ${thing}s`
      : lines.length > 0 && pluralize(thing, lines.length, true);

  return {
    to,
    subject: `${[counted(updates, 'update'), counted(conversations, 'unread conversation')].filter(Boolean).join(' and ')} at Neighborhood Marketplace`,
    text: [
      ...section('UPDATES', updates, '/updates'),
      ...section('MESSAGES', conversations, '/messages'),
      `Stop these emails: ${base}/email/unsubscribe?token=${token}\nChange what you get: ${base}/settings/following`,
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${base}/api${pathOf(api.unsubscribeFromEmail, { token })}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}
