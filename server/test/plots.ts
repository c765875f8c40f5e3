import { api } from '@market/contract';

export const PLOT = {
  type: 'plot',
  title: 'Sunny back bed',
  categoryId: 'garden-space',
  priceCents: null,
  unit: null,
  plotSizeSqft: 120,
  availableFrom: '2027-04-01',
  availableUntil: '2027-10-31',
  plotTerms: 'Share a little of the harvest.',
};

/** Offers a plot and approves the grower, which opens their Grow Log. */
export async function approvePlotGrower(owner, grower) {
  const plot = await owner.post(PLOT);
  const claim = await grower.call(api.createClaim, { params: plot, body: { message: 'May I grow here?' } });
  await owner.call(api.approveClaim, { params: claim });
  return { plot, log: (await grower.call(api.listGrowLogs)).items[0] };
}
