import { categoryOf, REPORT_REASON_LABELS, showDollars, type Evidence } from '@market/contract';
import { and, inArray, not } from 'drizzle-orm';
import escapeHtml from 'escape-html';
import type { Download } from '../../platform/http/route';
import type { Work } from '../../platform/work';
import { media, readStoredFile } from '../media';
import { whereaboutsSentTo } from '../messages';
import { ownReport } from '../moderation';

type Line = [label: string, text: string | null];

const STYLE = `body{font:16px/1.5 system-ui,sans-serif;max-width:40rem;margin:2rem auto;padding:0 1rem}
dt{margin-top:1rem;font-size:.85rem;font-weight:600}dd{margin:0;white-space:pre-wrap;overflow-wrap:anywhere}
img{display:block;max-width:100%;margin-top:1rem}`;
const LEFT_OUT = '(Directions and addresses are left out of copies.)';

const inUtc = (instant: string | Date) =>
  `${new Date(instant).toISOString().slice(0, 19).replace('T', ' ')} UTC`;

function linesOf(evidence: Evidence, privateSeqs: Set<number>): Line[] {
  switch (evidence.kind) {
    case 'listing':
      return [
        ['Title', evidence.title],
        ['Description', evidence.description],
        ['Category', categoryOf(evidence.categoryId).name],
        ['Price', evidence.priceCents === null ? null : showDollars(evidence.priceCents)],
        ['Unit', evidence.unit],
        ['Ingredients', evidence.ingredients],
        ['Allergens', evidence.allergens],
        ['Terms', evidence.plotTerms],
        ['Area', evidence.area],
      ];
    case 'market':
      return [
        ['Market', evidence.name],
        ['Story', evidence.story],
        ...evidence.paymentHandles.map(({ label, value }): Line => [label, value]),
        ['Other wording', evidence.labels.join('\n')],
      ];
    case 'thread':
      return evidence.messages.map(({ seq, sender, sentAt, text }) => [
        `${sender?.displayName}, ${inUtc(sentAt)}`,
        privateSeqs.has(seq) ? LEFT_OUT : text,
      ]);
    case 'user':
      return evidence.requests.map(({ about, sentAt, message }) => [
        `Request for ${about}, ${inUtc(sentAt)}`,
        message || '(No message)',
      ]);
  }
}

const listOf = (lines: Line[]) =>
  `<dl>${lines.map(([label, text]) => (text ? `<dt>${escapeHtml(label)}</dt><dd>${escapeHtml(text)}</dd>` : '')).join('')}</dl>`;

async function picturesOf(work: Work, keys: string[]) {
  const unsealed = await work.db
    .select({ key: media.key })
    .from(media)
    .where(and(inArray(media.key, keys), not(media.sealed)));
  const shown = keys.filter((key) => unsealed.some((file) => file.key === key));
  const files = await Promise.all(shown.map((key) => readStoredFile(work, key, 'detail')));
  return files.map(
    (file, at) => `<img alt="Photo ${at + 1}" src="data:image/jpeg;base64,${file.toString('base64')}">`,
  );
}

/** One file that needs no server, since an account's deletion erases the evidence here. */
export async function reportCopy(work: Work, reporterId: string, id: string): Promise<Download> {
  const { evidence, ...report } = await ownReport(work, reporterId, id);
  // Always left out, because a file cannot be taken back by a later block.
  const privateSeqs = await whereaboutsSentTo(work, reporterId, report.targetId);
  const reported = evidence
    ? [
        listOf([
          ['Account', `${evidence.owner.displayName} (${evidence.owner.id})`],
          ...linesOf(evidence, privateSeqs),
        ]),
        ...(await picturesOf(work, evidence.photos)),
      ]
    : ['<p>The account was deleted, and the evidence with it.</p>'];

  return {
    contentType: 'text/html; charset=utf-8',
    headers: { 'content-disposition': `attachment; filename="report-${report.id}.html"` },
    content: [
      '<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">',
      `<title>Your report</title><style>${STYLE}</style><h1>Your report</h1>`,
      listOf([
        ['Sent', `${inUtc(report.createdAt)}, to the moderators of ${work.settings.PUBLIC_URL}`],
        ['Reference', report.id],
        ['Reason', REPORT_REASON_LABELS[report.reason]],
        ['What you wrote', report.text],
        ['Outcome', report.outcome ?? 'Waiting for a moderator'],
      ]),
      '<h2>What you reported, as it stood then</h2>',
      ...reported,
    ].join('\n'),
  };
}
