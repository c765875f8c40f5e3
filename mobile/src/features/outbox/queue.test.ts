import fc from 'fast-check';
import { Problem } from '@/api';
import { bodyOf, newPost, nextToSend, nextUpload, postAfter } from './queue';
import { backoffMs, worthRetrying } from './retry-rules';

const SEEDED = { seed: 7 };
const FILES = ['a.jpg', 'b.jpg', 'permit.pdf'];

const aPost = (id = 'post', order = 1) =>
  newPost(id, order, {
    draftId: null,
    fields: { type: 'free', title: 'Eggs', categoryId: 'eggs' },
    photos: [
      { file: 'a.jpg', uploadedAs: null },
      { file: null, uploadedAs: 'earlier' },
      { file: 'b.jpg', uploadedAs: null },
    ],
    permit: { file: 'permit.pdf', uploadedAs: null, contentType: 'application/pdf' },
  });

const uploaded = (file) => ({ kind: 'uploaded', file, as: `key of ${file}` });
const refused = { kind: 'refused', reason: 'No', refusal: { status: 422, code: 'invalid', fields: {} } };
const sent = { kind: 'sent', listing: { id: 'listing' } };
const events = fc.array(
  fc.constantFrom(
    ...FILES.map(uploaded),
    refused,
    sent,
    { kind: 'sending' },
    { kind: 'deferred', reason: 'Later' },
    { kind: 'requeued', order: 9 },
  ),
);

test("no run of events changes a post's words or its idempotency key", () => {
  fc.assert(
    fc.property(events, (run) => {
      expect(run.reduce(postAfter, aPost())).toMatchObject({ id: 'post', fields: aPost().fields });
    }),
    SEEDED,
  );
});

test('a post is sent for good once the server has taken it, and not before', () => {
  fc.assert(
    fc.property(events, (run) => {
      expect(run.reduce(postAfter, aPost()).state === 'sent').toBe(run.includes(sent));
    }),
    SEEDED,
  );
});

test('uploads in any order, however often repeated, give the same body', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([...FILES, ...FILES], { minLength: 5 }), (files) => {
      const post = files.map(uploaded).reduce(postAfter, aPost());
      expect(nextUpload(post)).toBeUndefined();
      expect(bodyOf(post)).toMatchObject({
        photos: ['key of a.jpg', 'earlier', 'key of b.jpg'],
        permitIds: ['key of permit.pdf'],
      });
    }),
    SEEDED,
  );
});

test('a deferred post keeps its place, and a parked one lets the rest go on', () => {
  const [first, second] = [aPost('first', 1), aPost('second', 2)];
  expect(nextToSend([postAfter(first, { kind: 'deferred', reason: 'Later' }), second]).id).toBe('first');
  expect(nextToSend([postAfter(first, refused), second]).id).toBe('second');
});

test('only a lost connection, 401, 408, 429 and 5xx are tried again without end', () => {
  const retried = (status, code = 'any', failures = 50) =>
    worthRetrying(new Problem(status, { code, message: '' }), failures);
  expect([retried(0, 'offline'), retried(0, 'device'), retried(0, 'device', 1)]).toEqual([true, false, true]);
  expect([400, 401, 403, 404, 408, 409, 413, 422, 429, 500, 503].filter((status) => retried(status))).toEqual(
    [401, 408, 429, 500, 503],
  );
});

test('the wait doubles from a second to half a minute', () => {
  expect([1, 2, 3, 6, 5000].map(backoffMs)).toEqual([1000, 2000, 4000, 30_000, 30_000]);
});
