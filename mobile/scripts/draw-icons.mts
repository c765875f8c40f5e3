// Draws the app's icons and splash from the theme's emblem.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { emblem, palettes } from '../src/theme/tokens';

const { action, white } = palettes.light;

/** `margin` widens the view around the emblem. Android crops an adaptive icon to its middle two thirds. */
const ICONS = [
  { name: 'icon', pixels: 1024, margin: 0, ground: `<rect width="100" height="100" fill="${action}"/>` },
  { name: 'adaptive-icon', pixels: 1024, margin: 25, ground: '' },
  { name: 'splash', pixels: 512, margin: 0, ground: `<circle cx="50" cy="50" r="50" fill="${action}"/>` },
  {
    name: 'favicon',
    pixels: 96,
    margin: 0,
    ground: `<rect width="100" height="100" rx="26" fill="${action}"/>`,
  },
];

for (const { name, pixels, margin, ground } of ICONS) {
  const view = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${view}">${ground}<path d="${emblem}" fill="${white}" fill-rule="evenodd"/></svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
