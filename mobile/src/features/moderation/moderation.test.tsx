import { aListing, anAccount, fill, openApp, pageWith, refusal, screen, serverSends, tap } from '@/testing';

const NOW = new Date().toISOString();
const dana = anAccount({ role: 'moderator', displayName: 'Dana', marketId: null });
const ben = { id: 'ben', displayName: 'Ben' };
const frozen = { ...aListing({ title: 'Miracle cure', photos: ['photo'] }), kind: 'listing', owner: ben };

const aCase = (changes = {}) => ({
  id: 'first',
  version: 3,
  targetType: 'listing',
  title: 'Miracle cure',
  owner: ben,
  status: 'open',
  reporterCount: 1,
  reasons: ['unsafe_food'],
  screening: null,
  openedAt: NOW,
  lease: null,
  recusal: null,
  outcomes: ['dismiss', 'remove', 'warn', 'suspend'],
  evidence: [{ id: 'frozen', reportId: 'report', frozenAt: NOW, content: frozen }],
  current: { ...frozen, title: 'Kale', photos: [] },
  listingStatus: 'active',
  reports: [
    {
      id: 'report',
      reporter: { id: 'cy', displayName: 'Cy' },
      reason: 'unsafe_food',
      text: 'It made me ill',
      status: 'open',
      record: { open: 1, actioned: 0, dismissed: 0 },
      createdAt: NOW,
    },
  ],
  ...{ sealedPhotos: [], permits: [], people: [], links: [], batch: [], decisions: [], notes: [] },
  ...changes,
});

const openConsole = (path, handlers = {}) =>
  openApp(
    path,
    {
      countCases: {
        counts: { all: 1, urgent: 1, reports: 1, screenings: 0, appeals: 0 },
        aging: 1,
        oldestOpenedAt: NOW,
      },
      listStockReasons: pageWith({ id: 'unsafe', outcome: 'remove', text: 'This food may be unsafe.' }),
      getCase: ({ params }) => aCase({ id: params.id, title: `Case ${params.id}` }),
      leaseCase: aCase(),
      leaseNextCase: aCase({ id: 'second' }),
      decideCase: { ...aCase({ status: 'closed' }), decisionId: 'decision' },
      ...handlers,
    },
    { account: dana },
  );

test('the queue shows counts, holders and long waits, and Next draws from the chosen filter', async () => {
  const held = aCase({ aging: true, lease: { holder: { id: 'eli', displayName: 'Eli' }, until: NOW } });
  const app = await openConsole('/staff', { listCases: pageWith(held) });
  await screen.findByText('Eli holds this');
  expect(screen.getByText('Near 24 hours')).toBeOnTheScreen();
  await tap('Urgent · 1', 'radio');
  await tap('Next case');
  expect(app.callsTo('leaseNextCase')[0].body.lane).toBe('urgent');
  await screen.findByText('Case second');
});

test('Item Review marks what changed since the report, and starts its photos blurred', async () => {
  await openConsole('/staff/cases/first');
  await screen.findByText('Title (changed)');
  expect(screen.getByText('Miracle cure')).toBeOnTheScreen();
  await tap('Photo 1, blurred');
  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

test('a removal needs a reason, can warn too, and leads to the next case', async () => {
  const app = await openConsole('/staff/cases/first');
  await tap('Remove');
  await tap('Remove and continue');
  await screen.findByText('Give a reason. The owner will read it');
  await tap('This food may be unsafe.', 'radio');
  await tap('Also warn the owner', 'checkbox');
  await tap('Remove and continue');
  await screen.findByText('Case second');
  expect(app.callsTo('decideCase')).toMatchObject([
    { body: { version: 3, outcome: 'remove', reason: 'This food may be unsafe.', alsoWarn: true } },
  ]);
});

test('a case that changes on screen is decided at its new version only once the moderator has looked again', async () => {
  const stale = () => Promise.reject(refusal(409, 'Edited by its owner.'));
  const app = await openConsole('/staff/cases/first', { decideCase: stale });
  await screen.findByText('Case first');
  app.handlers.getCase = aCase({ version: 4 });
  await serverSends('case.changed', { id: 'first' });
  await screen.findByText('This case changed while you were reading it.');
  await tap('Dismiss');
  await screen.findByText('Edited by its owner.');
  await tap('I’ve looked again');
  await tap('Dismiss');
  expect(app.callsTo('decideCase').map(({ body }) => body.version)).toEqual([3, 4]);
});

test("a colleague's case can be read but not decided", async () => {
  const lease = {
    holder: { id: 'eli', displayName: 'Eli' },
    until: new Date(Date.now() + 600_000).toISOString(),
  };
  const app = await openConsole('/staff/cases/first', { getCase: aCase({ lease }) });
  await screen.findByText(/Eli holds this case/);
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  expect(app.callsTo('leaseCase')).toEqual([]);
});

test('a suspended user reads the reason, appeals, and can still delete the account', async () => {
  const suspension = {
    id: 'decision',
    outcome: 'suspend',
    headline: 'Your account was suspended for good',
    reason: 'Scams',
    canAppeal: true,
    createdAt: NOW,
  };
  const account = anAccount({ suspended: true });
  const app = await openApp(
    '/',
    { listOwnDecisions: pageWith(suspension), appealDecision: suspension },
    { account },
  );
  await screen.findByText('Scams');
  await tap('Appeal');
  await fill('Why should it change?', 'It was not me');
  app.handlers.listOwnDecisions = pageWith({ ...suspension, appeal: { status: 'waiting' } });
  await tap('Send appeal');
  await screen.findByText('Your appeal is waiting');
  expect(app.callsTo('appealDecision')[0].body).toEqual({ text: 'It was not me' });
  expect(screen.getByRole('link', { name: 'Delete Account' })).toBeOnTheScreen();
});

test('a neighbor is led away from the console, and anyone can read the rules and contact', async () => {
  const app = await openApp('/staff');
  expect([app.pathname(), app.callsTo('listCases')]).toEqual(['/', []]);
  await openApp('/rules', { getOperatorContact: { contact: 'help@example.org' } }, { account: null });
  await screen.findByText('help@example.org');
});
