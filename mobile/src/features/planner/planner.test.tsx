import { addMonths, format } from 'date-fns';
import { openApp, screen } from '@/testing';

function plantedIn(name, monthsAhead) {
  const month = format(addMonths(new Date(), monthsAhead), 'yyyy-MM');
  return {
    name,
    note: null,
    windows: [{ task: 'plant_out', season: 'spring', from: `${month}-01`, to: `${month}-20` }],
  };
}

it("lists this month's work for the user's ZIP, with what won't grow and the sources", async () => {
  const app = await openApp('/planner', {
    planGarden: {
      lastFrost: '2027-04-30',
      firstFrost: null,
      advice: 'Watch the forecast.',
      crops: [plantedIn('Kale', 0), plantedIn('Peas', 3), { name: 'Okra', windows: [], note: 'Too cool.' }],
      sources: ['Frost dates: NOAA'],
    },
  });
  await screen.findByText('Kale');
  expect(app.callsTo('planGarden')[0].body).toEqual({ zip: '53703' });
  expect(screen.queryByText('Peas')).toBeNull();
  for (const text of ['About Apr 30', 'Hard to grow here: okra', 'Frost dates: NOAA']) {
    expect(screen.getByText(text)).toBeTruthy();
  }
});
