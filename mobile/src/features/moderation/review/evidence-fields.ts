import { categoryOf, type Evidence } from '@market/contract';
import { priceText, TYPE_WORDS } from '@/features/listings';

/** A target's words, by label. Two versions of one target have the same labels. */
export function fieldsOf(content: Evidence): Record<string, string | null> {
  switch (content.kind) {
    case 'listing':
      return {
        Title: content.title,
        Offer: [
          categoryOf(content.categoryId).name,
          TYPE_WORDS[content.type].label,
          content.type === 'sell' ? priceText(content) : content.unit,
        ]
          .filter(Boolean)
          .join(' · '),
        Description: content.description,
        Ingredients: content.ingredients,
        Allergens: content.allergens,
        Terms: content.plotTerms,
        Pickup: content.area,
      };
    case 'market':
      return {
        Name: content.name,
        Story: content.story,
        Payment: content.paymentHandles.map(({ label, value }) => `${label}: ${value}`).join('\n'),
        'Pickup spots': content.labels.join(', '),
      };
    case 'user':
      return { Name: content.owner.displayName };
    case 'thread':
      return {};
  }
}

/** The labels of what differs, with "Photos" among them. */
export function changedBetween(before: Evidence, after: Evidence) {
  const was = fieldsOf(before);
  const reworded = Object.entries(fieldsOf(after)).filter(([label, value]) => value !== was[label]);
  return [
    ...(before.photos.join() === after.photos.join() ? [] : ['Photos']),
    ...reworded.map(([label]) => label),
  ];
}
