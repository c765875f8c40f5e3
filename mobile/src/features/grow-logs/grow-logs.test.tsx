import { newId } from '@/lib';
import { anAccount, fill, openApp, pageWith, screen, tap } from '@/testing';

const [grower, owner] = [anAccount({ displayName: 'Gus' }), anAccount({ displayName: 'Olive' })];
const id = newId();
const entry = {
  id: newId(),
  logId: id,
  stage: 'planted',
  crop: 'Basil',
  note: 'By the shed',
  photos: [],
  date: '2027-05-01',
};
const harvest = { title: 'Basil', description: '', categoryId: 'herbs', photos: [] };
const handlers = {
  getGrowLog: {
    id,
    plotTitle: 'Back bed',
    growerId: grower.id,
    grower,
    ownerId: owner.id,
    owner,
    latest: entry,
    harvest,
  },
  listGrowEntries: pageWith(entry),
  addGrowEntry: entry,
};

it('lets the grower log a stage and start a harvest listing', async () => {
  const app = await openApp(`/grow-logs/${id}`, handlers, { account: grower });
  await tap('Log a stage');
  await tap('Flowering', 'radio');
  await fill('Note', 'Bees!');
  await tap('Save');
  expect(app.callsTo('addGrowEntry')[0].body).toMatchObject({
    stage: 'flowering',
    crop: 'Basil',
    note: 'Bees!',
  });

  await tap('List harvest');
  expect(app.pathname()).toBe('/post');
});

it("shows the plot's owner the entries, and no way to change them", async () => {
  await openApp(`/grow-logs/${id}`, handlers, { account: owner });
  await screen.findByText('By the shed');
  expect(screen.queryByRole('button', { name: /Log a stage|List harvest|Delete/ })).toBeNull();
});
