import type { AIDraft } from '@market/contract';
import { newId } from '@/lib';

export const aDraft = ({ sourcePhotoKey = newId(), ...changes }: Partial<AIDraft> = {}): AIDraft => ({
  id: newId(),
  ownerId: newId(),
  origin: 'photo',
  sourcePhotoKey,
  photos: sourcePhotoKey ? [sourcePhotoKey] : [],
  itemId: 'zucchini',
  title: 'Zucchini',
  description: 'Good on the grill.',
  categoryId: 'vegetables',
  unit: 'lb',
  units: ['lb', 'each'],
  suggestedPriceCents: 300,
  priceBasis: { source: 'nearby', label: '5 neighbors ask $3–4' },
  confidence: 'sure',
  question: null,
  alternatives: [{ itemId: 'cucumbers', title: 'Cucumbers', categoryId: 'vegetables' }],
  mixedHarvest: false,
  likeDraftIds: [],
  variety: null,
  varieties: [],
  remembered: null,
  asksIngredients: false,
  labelWarning: false,
  regulated: false,
  status: 'open',
  listingId: null,
  createdAt: new Date().toISOString(),
  ...changes,
});

export const CUCUMBERS = {
  id: 'cucumbers',
  title: 'Cucumbers',
  otherNames: ['cukes'],
  categoryId: 'vegetables',
  description: 'Crisp in salads.',
  units: ['each'],
  guidePriceCents: 100,
};
