import { CropBox, DRAFT_REFUSALS } from '@market/contract';
import fc from 'fast-check';
import { aDraft, CUCUMBERS } from '@/testing/draft-samples';
import { cardForDraft, newCard, nextTask, phaseOf } from './card';
import { dragBox } from './crop-box';
import { reconcile } from './reconcile';
import { dueTasks, LANE_WIDTHS, LANES } from './schedule';
import { afterMove, photoTasks } from './seller-moves';
import { postFrom, shownOn } from './shown';
import { afterOutcome } from './task-outcomes';

const SEEDED = { seed: 11, numRuns: 300 };
const DRAFT = aDraft();

function picked(id = 'card') {
  const card = newCard({ id, order: 1, file: 'photo.jpg' });
  return { ...card, todo: photoTasks(card, id) };
}
const edited = (edits, draft = DRAFT) => ({ ...cardForDraft(draft, 1), edits });

const SUCCESSES = {
  shrink: { shrunk: true },
  upload: { photoKey: 'key' },
  draft: { draft: DRAFT },
  name: { draft: DRAFT },
};

/** Answers the card's next task, well or with a refusal's code. */
function answer(card, code?) {
  const task = nextTask(card);
  if (!task) return card;
  const success =
    task.kind === 'read-list'
      ? { kind: 'listed', drafts: [], unreadable: true }
      : { kind: 'done', changes: SUCCESSES[task.kind] };
  const failure = { kind: code === 'offline' ? 'deferred' : 'refused', code, message: code };
  return afterOutcome(card, task.id, code ? failure : success)[0];
}
const settled = (card) => (nextTask(card) ? settled(answer(card)) : card);

const happenings = fc.array(
  fc.constantFrom(
    ...[undefined, undefined, 'offline', 'invalid', DRAFT_REFUSALS.noGoods, DRAFT_REFUSALS.priceList].map(
      (code) => ({ code }),
    ),
    ...['retry', 'discard', 'undo'].map((kind) => ({ kind })),
    { kind: 'name', naming: { item: CUCUMBERS } },
  ),
  { maxLength: 25, size: 'max' },
);
const live = (card, run) =>
  run.reduce(
    (now, step, index) => (step.kind ? afterMove(now, step, `move ${index}`) : answer(now, step.code)),
    card,
  );

test('no reply, failure or choice of item overwrites what the seller typed', () => {
  const edits = {
    title: 'My best',
    price: '9',
    unit: 'sack',
    quantity: '3',
    description: 'Mine',
    type: 'trade',
  };
  fc.assert(
    fc.property(
      happenings,
      (run) => void expect(shownOn(live({ ...picked(), edits }, run))).toMatchObject(edits),
    ),
    SEEDED,
  );
});

test('whatever happens, a card comes to rest, and is never posted without Publish', () => {
  fc.assert(
    fc.property(happenings, (run) => {
      expect(['open', 'failed', 'list', 'discarded']).toContain(
        phaseOf(settled(live(picked(), run)), undefined),
      );
    }),
    SEEDED,
  );
});

test('Retry brings any failed photo to a draft, with its picture', () => {
  fc.assert(
    fc.property(happenings, (run) => {
      const card = live(
        picked(),
        run.filter(({ kind }) => kind !== 'name'),
      );
      if (phaseOf(card, undefined) !== 'failed') return;
      expect(settled(afterMove(card, { kind: 'retry' }, 'retry'))).toMatchObject({
        file: 'photo.jpg',
        draft: DRAFT,
      });
    }),
    SEEDED,
  );
});

test('an outcome that arrives twice, as from two tabs, counts once', () => {
  const [card] = afterOutcome(picked(), 'card/shrink', { kind: 'done', changes: { file: 'first.jpg' } });
  expect(afterOutcome(card, 'card/shrink', { kind: 'done', changes: { file: 'second.jpg' } })).toEqual([
    card,
  ]);
});

test('no lane runs over its width, and offline only photos shrink', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { maxLength: 20 }), fc.boolean(), (stages, online) => {
      const cards = stages.map((stage, index) => live(picked(`card ${index}`), Array(stage).fill({})));
      const state = { online, running: new Set(), resting: new Set() };
      const started = dueTasks(cards, state).map(({ task }) => task);
      for (const [lane, width] of Object.entries(LANE_WIDTHS)) {
        const waiting = cards.filter((card) => LANES[nextTask(card)?.kind] === lane).length;
        const expected = online || lane === 'shrink' ? Math.min(width, waiting) : 0;
        expect(started.filter(({ kind }) => LANES[kind] === lane)).toHaveLength(expected);
      }
      expect(dueTasks(cards, { ...state, running: new Set(started.map(({ id }) => id)) })).toEqual([]);
    }),
    SEEDED,
  );
});

test.each([
  [{ price: ' $4.50 ' }, { priceCents: 450 }],
  [{ price: 'junk', type: 'free' }, { priceCents: null }],
  [{ quantity: '1,200' }, { quantity: 1200 }],
  [{ variety: 'costata romanesco' }, { priceCents: 500, unit: 'each' }],
  [{}, { ingredients: null }],
  [{ sameRecipe: true }, { ingredients: 'Flour' }],
])('the edits %j post as %j', (edits, fields) => {
  const draft = aDraft({
    varieties: [{ name: 'Costata Romanesco', priceCents: 500, unit: 'each' }],
    remembered: { recipe: { ingredients: 'Flour' } },
  });
  expect(postFrom(edited(edits, draft)).content.fields).toMatchObject(fields);
});

test.each([
  [{ price: '1.234' }, 'priceCents', /two decimals/],
  [{ price: '' }, 'priceCents', /Enter a price/],
  [{ quantity: '2.5' }, 'quantity', /whole number/],
  [{ title: 'x' }, 'title', /at least 3/],
])('the edits %j are refused with the cause', (edits, field, cause) => {
  expect(postFrom(edited(edits))).toEqual({ problems: { [field]: expect.stringMatching(cause) } });
});

describe("the server's open drafts", () => {
  const card = cardForDraft(DRAFT, 1);
  const given = (before, now, openDrafts) => reconcile({ before, now, openDrafts, hasPost: () => false });

  test('bring in a draft from another device, and drop one that was closed there', () => {
    const other = aDraft();
    expect(given([card], [card], [other])).toMatchObject({ put: [{ draft: other }], remove: [card] });
  });

  test('do not double a photo whose reply is still awaited', () => {
    expect(given([], [picked()], [DRAFT]).put).toEqual([]);
  });

  test('neither drop a card made, nor bring back one merged, since they were asked for', () => {
    expect(given([], [card], []).remove).toEqual([]);
    expect(given([card], [], [DRAFT]).put).toEqual([]);
  });
});

test('no run of drags makes a crop that the server would refuse', () => {
  const side = fc.constantFrom(-1, 0, 1);
  const by = fc.double({ min: -2, max: 2, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.record({ x: side, y: side }), fc.record({ x: by, y: by }))), (drags) => {
      const box = drags.reduce((now, [grip, distance]) => dragBox(now, grip, distance), {
        left: 0.1,
        top: 0.1,
        width: 0.8,
        height: 0.8,
      });
      expect(CropBox.safeParse(box).error).toBeUndefined();
    }),
    SEEDED,
  );
});
