import { isRight, labelledFolderIn, labelledPhotos } from '../../server/test/labelled-photos';

/** What a grower has to list on a Saturday. */
export const MORNING =
  'tomato,zucchini,cucumber,bell pepper,carrot,potato,onion,kale,apple,strawberry,sunflower,eggs,bread,jam'.split(
    ',',
  );

/** The first labelled photo of each item. */
export function photosOf(folder, items) {
  const photos = labelledPhotos(labelledFolderIn(folder));
  return items.map((item) => photos.find((photo) => isRight(photo, item)).path);
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const cardsOn = (page) => page.getByRole('article');

export async function addPhotos(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(files);
}

/** Ticks the cards that are ready at once, and each that asks a question by itself. */
export async function selectEveryCard(page) {
  await page.getByRole('button', { name: /^Select (all|ready)$/ }).click();
  for (const box of await page.getByRole('checkbox', { name: /^Select / }).all()) await box.check();
}
