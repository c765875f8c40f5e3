import { newId } from '@/lib';
import { fill, openApp, refusal, screen, tap } from '@/testing';

const action = { id: newId(), summary: 'Mark Cucumbers sold out', status: 'proposed' };
const proposal = { text: 'Nothing changes until you confirm.', drafts: [], action };

async function say(text) {
  await fill('Message', text);
  await tap('Send');
}

it('asks which listing, and confirms the proposal only on the tap', async () => {
  const choice = { listingId: newId(), label: 'Cucumbers · $2 / lb · active' };
  const app = await openApp('/ask', {
    askAssistant: ({ body }) =>
      body.listingId ? proposal : { text: 'Which one?', drafts: [], pending: 'asked', choices: [choice] },
    confirmAction: { ...action, status: 'confirmed' },
  });
  await say('mark it sold out');
  await tap(choice.label);
  await screen.findByText(action.summary);
  expect(app.callsTo('askAssistant')[1].body).toMatchObject({
    pending: 'asked',
    listingId: choice.listingId,
  });
  expect(app.callsTo('confirmAction')).toEqual([]);

  await tap('Confirm');
  await screen.findByText('Done');
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

it('keeps a message that could not be sent, and shows why a proposal was refused', async () => {
  const app = await openApp('/ask', {
    askAssistant: () => Promise.reject(refusal(0)),
    confirmAction: () => Promise.reject(refusal(409, 'Cucumbers has changed.')),
  });
  await say('cukes are gone');
  await screen.findByText('cukes are gone');
  app.handlers.askAssistant = proposal;
  await tap('Retry');
  await tap('Confirm');
  await screen.findByText('Cucumbers has changed.');
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});
