import { jpegQuality, uploadSize } from './photo-size';

/** In a browser the manipulator resamples in JavaScript and blocks the page for seconds. A canvas does not. */
export async function reencode(source: string) {
  const upright = await createImageBitmap(await (await fetch(source)).blob());
  const { width, height } = uploadSize(upright);
  const quality = jpegQuality(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true }) as OffscreenCanvasRenderingContext2D;
  // JPEG would turn transparency black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(jpeg), width, height };
}
