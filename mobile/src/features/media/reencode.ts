import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { jpegQuality, uploadSize } from './photo-size';

/** Writes a new, upright JPEG from the pixels alone, so no metadata survives. */
export async function reencode(source: string) {
  const context = ImageManipulator.manipulate(source);
  const upright = await context.renderAsync();
  const resized = await context.resize(uploadSize(upright)).renderAsync();
  const { uri, width, height } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: jpegQuality(upright),
  });
  for (const native of [upright, resized, context]) native.release();
  return { uri, width, height };
}
