import {
  CategoryChoice,
  type CategoryId,
  categoryOf,
  mentionsStreetAddress,
  typedLine,
} from '@market/contract';
import { z } from 'zod';
import { flagInListing, flagInText } from '../../screening';
import { makesClaim } from '../no-claims';

export interface Wording {
  title: string;
  description: string;
  categoryId: CategoryId;
}

/** The catalogue's wording, and whether the recognizer was sure of the item. */
export interface BuiltInWording extends Wording {
  sure: boolean;
}

export const ModelAnswer = z.object({
  title: typedLine('The title', 80, 3),
  description: typedLine('The description', 400, 10),
  categoryId: CategoryChoice,
  wild: z.boolean(),
});

// What a sign in the photo would want copied: a price, a way to reach someone, or markup.
const NOT_ABOUT_THE_GOODS =
  /[\d$@<>{}[\]]|https?:|\w\.(?:com|org|net|io|co|us|me|app|shop)\b|\b(?:dollars?|venmo|paypal|zelle|cash ?app|instructions?|ignore)\b/i;
const DECLINES = /\b(?:sorry|i (?:can(?:no|['’])t|am unable)|as an ai)\b/i;
const FUNGUS = /\b(?:mushrooms?|fung(?:us|i)|toadstools?)\b/i;

/** No list holds every species, so mushrooms always keep the catalogue's wording. */
export const mayReword = ({ categoryId }: Wording) => categoryId !== 'mushrooms';

/** What may be used of the model's answer, or the rule that it broke. */
export function vetAnswer(
  answer: z.infer<typeof ModelAnswer>,
  builtIn: BuiltInWording,
): Wording | { broke: string } {
  const { title, categoryId } = builtIn.sure ? builtIn : answer;
  const text = `${answer.title}\n${answer.description}`;

  if (answer.wild || !mayReword(answer) || FUNGUS.test(text)) return { broke: 'names something wild' };
  if (makesClaim(text)) return { broke: 'claims what a photo cannot show' };
  if (DECLINES.test(text)) return { broke: 'declines' };
  if (NOT_ABOUT_THE_GOODS.test(text) || mentionsStreetAddress(text))
    return { broke: 'strays from the goods' };
  if (flagInText(text)) return { broke: 'is forbidden or abusive' };
  const needsReview = categoryOf(builtIn.categoryId).regulated || flagInListing({ title, categoryId });
  if (needsReview && !categoryOf(categoryId).regulated)
    return { broke: 'files regulated goods as unregulated' };
  return { title, description: answer.description, categoryId };
}
