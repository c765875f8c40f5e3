import { LONG_SCREENSHOT } from '@market/contract';

export interface PhotoSize {
  width: number;
  height: number;
}

/** Small enough for a weak signal, and a desktop screenshot stays whole. */
const PHOTO_PIXELS = 1920 * 1080;

/** The size to upload at. A tall picture is taken for a screenshot, and keeps the width that its text needs. */
export function uploadSize({ width, height }: PhotoSize): PhotoSize {
  const scale =
    height / width > LONG_SCREENSHOT.tallerThan
      ? Math.min(1, LONG_SCREENSHOT.width / width, LONG_SCREENSHOT.height / height)
      : Math.min(1, Math.sqrt(PHOTO_PIXELS / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** A picture that needs no shrinking is often a screenshot, whose small print suffers from compression. */
export const jpegQuality = (original: PhotoSize) =>
  uploadSize(original).width < original.width ? 0.8 : 0.92;
