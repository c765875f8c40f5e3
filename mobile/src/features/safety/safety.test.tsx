import { shareAsync } from 'expo-sharing';
import { queryClient } from '@/api';
import { newId } from '@/lib';
import {
  aListing,
  anAccount,
  fill,
  openApp,
  pageWith,
  refusal,
  screen,
  serverSends,
  tap,
  waitFor,
} from '@/testing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const listing = aListing();
const report = {
  id: newId(),
  targetType: 'listing',
  title: 'Cucumbers',
  reason: 'scam',
  text: '',
  status: 'open',
  outcome: null,
  createdAt: new Date().toISOString(),
};
const openListing = (handlers, options?) =>
  openApp(`/listings/${listing.id}`, { getListing: listing, ...handlers }, options);
const cached = () => JSON.stringify(queryClient.getQueriesData({}));

test('two taps block, after saying what ends, and leave nothing of theirs in the cache', async () => {
  const app = await openListing({ previewBlock: { ends: ['Their request for Kale'] }, blockUser: undefined });
  await tap('Block');
  await screen.findByText(/Their request for Kale/);
  app.handlers.getListing = () => Promise.reject(refusal(0));
  await tap('Block Ben');

  await waitFor(() => expect(app.pathname()).toBe('/'));
  expect(app.callsTo('blockUser')[0].params).toEqual({ userId: listing.ownerId });
  expect(cached()).not.toContain('Cucumbers');
});

test('a block made on another device empties the cache here too', async () => {
  const app = await openListing();
  await screen.findByRole('button', { name: 'Block' });
  app.handlers.getListing = () => Promise.reject(refusal(0));
  app.handlers.getMe = { ...app.account, blockedIds: [listing.ownerId] };
  await serverSends('visibility.changed', {});
  await waitFor(() => expect(cached()).not.toContain('Cucumbers'));
});

test('a report needs a reason, points to 911 for a threat, and outlives its listing', async () => {
  const app = await openListing({ createReport: report });
  await tap('Report');
  await tap('Send report');
  await screen.findByText('Choose a reason');
  expect(screen.queryByRole('radio', { name: 'Harassment' })).toBeNull();
  await tap('A threat or danger to someone', 'radio');
  await screen.findByText('If anyone is in danger, call 911');
  await fill('Details (optional)', 'See the description');

  app.handlers.getListing = () => Promise.reject(refusal(404));
  await serverSends('listing.status', { id: listing.id, status: 'removed' });
  await screen.findByText('Not available');
  await tap('Send report');
  await screen.findByRole('button', { name: 'Block Ben' });
  expect(app.callsTo('createReport').map(({ body }) => body)).toEqual([
    { targetType: 'listing', targetId: listing.id, reason: 'threat', text: 'See the description' },
  ]);
});

test('a report can name who is back, and says so if its block fails', async () => {
  const earlier = { id: newId(), displayName: 'Dee', blockedAt: report.createdAt };
  const app = await openListing(
    { createReport: report, listBlocks: pageWith(earlier), blockUser: () => Promise.reject(refusal(0)) },
    { account: anAccount({ blockedIds: [earlier.id] }) },
  );
  await tap('Report');
  await tap('Someone I blocked is back', 'radio');
  await tap(/^Who is back/);
  await tap('Dee', 'radio');
  await tap('Also block Ben', 'switch');
  await tap('Send report and block');

  await screen.findByText('Not blocked yet');
  expect(app.callsTo('createReport')[0].body).toMatchObject({
    reason: 'blocked_user_back',
    earlierUserId: earlier.id,
  });
});

test('a reporter reads the outcome, and saves a copy through the share sheet', async () => {
  await openApp('/settings/reports', {
    listOwnReports: pageWith({ ...report, status: 'actioned', outcome: 'The listing was removed.' }),
    getReportCopy: '<h1>Your report</h1>',
  });
  await screen.findByText('The listing was removed.');
  await tap('Save a copy');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/report-\w+\.html$/), {
      mimeType: 'text/html',
    }),
  );
});
