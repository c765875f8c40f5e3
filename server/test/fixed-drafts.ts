import sharp from 'sharp';
import { loadCatalogue } from '../src/features/drafts/catalogue';
import { recognizer } from '../src/features/drafts/recognition/recognizer';
import { packVector } from '../src/platform/models';
import { plainPhoto } from './client';

/** What the stand-in sees in a photo of each color. */
const SCENES = {
  tomatoes: { color: [255, 0, 0], ids: ['tomatoes', 'cherry-tomatoes', 'persimmons', 'apples'] },
  zucchini: { color: [0, 128, 0], ids: ['zucchini', 'cucumbers', 'okra', 'green-beans'], sure: false },
  jam: { color: [128, 0, 128], ids: ['jam', 'jelly', 'salsa', 'honey'] },
  harvest: { color: [255, 255, 0], ids: ['mixed-box', 'carrots', 'kale', 'beets'], mixedHarvest: true },
  dog: { color: [0, 0, 0], kind: 'other' },
  screenshot: { color: [255, 255, 255], kind: 'writing' },
};

/** A photo in which the stand-in sees this scene. */
export function photoOf(scene: keyof typeof SCENES) {
  const [r, g, b] = SCENES[scene].color;
  return plainPhoto({ r, g, b });
}

const items = loadCatalogue();

async function recognize(_sellerId, photo) {
  const pixel = await sharp(photo).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  const distance = ({ color }) => Math.hypot(...color.map((value, channel) => value - pixel[channel]));
  const scenes = Object.values(SCENES);
  const scene = scenes.toSorted((a, b) => distance(a) - distance(b))[0];
  const { kind = 'goods', ids = [], sure = true, mixedHarvest = false } = scene;
  const [item, ...alternatives] = ids.map((id) => items.find((entry) => entry.id === id));
  const look = packVector(Float32Array.from(scenes, (other) => Number(other === scene)));
  return { kind, item, alternatives, sure, mixedHarvest, look };
}

/** Stands in for the vision models: `useTestApp({ standIns: [fixedDrafts] })`. */
export const fixedDrafts = recognizer.standIn({
  recognize,
  status: () => 'ready',
  start() {},
  async close() {},
});
