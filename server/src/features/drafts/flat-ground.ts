import sharp from 'sharp';

const SAMPLES_ACROSS = 64;
const LEAST_SHARE = 0.08;

/** Whether one exact shade covers much of a picture, as a screen's background does and a camera's seldom can. */
export async function hasFlatGround(picture: Buffer) {
  const shades = await sharp(picture)
    .resize(SAMPLES_ACROSS, SAMPLES_ACROSS, { fit: 'fill', kernel: 'nearest' })
    .greyscale()
    .raw()
    .toBuffer();
  const counts = new Uint16Array(256);
  for (const shade of shades) counts[shade] = (counts[shade] ?? 0) + 1;
  return Math.max(...counts) >= LEAST_SHARE * shades.length;
}
