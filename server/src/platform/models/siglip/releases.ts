import { huggingFaceUrl, type Pin } from '../pinned-download';

export const MODEL_SIZES = ['base', 'large'] as const;
export type ModelSize = (typeof MODEL_SIZES)[number];
export type Tower = 'picture' | 'text';
export type Precision = 'full' | '8-bit';

export interface Release {
  name: string;
  layers: number;
  width: number;
  heads: number;
  /** The edge of the square that a picture is squashed to. */
  pixels: number;
  /** The three parts of the publisher's one weights file. */
  pins: Record<'header' | Tower, Pin>;
}

export const PATCH_PIXELS = 16;
export const TEXT_TOKENS = 64;

const BASE = ['google/siglip2-base-patch16-224', '75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2'] as const;
const LARGE = ['google/siglip2-large-patch16-256', '787800c8990e6f058423089178e718139608408c'] as const;

const part = (source: typeof BASE | typeof LARGE, start: number, bytes: number, sha256: string): Pin => ({
  url: huggingFaceUrl(source[0], source[1], 'model.safetensors'),
  start,
  bytes,
  sha256,
});

// prettier-ignore
export const RELEASES: Record<ModelSize, Release> = {
  base: {
    name: 'siglip2-base-patch16-224', layers: 12, width: 768, heads: 12, pixels: 224,
    pins: {
      header: part(BASE, 0, 49_024, '167617e55db5fb474d2078c2644c8cf53bc326a7a79b738054dd1f6acdd00777'),
      text: part(BASE, 49_024, 1_129_214_984, '7c168a70cf1f00198775c237a20d458702aeeb62e1c8c381958e50970c9b7d89'),
      picture: part(BASE, 1_129_264_008, 371_536_896, '18961e504f32bb65c0c1bb0ae3d0b23b7b2d587c733644d3df1be655b4a52fb5'),
    },
  },
  large: {
    name: 'siglip2-large-patch16-256', layers: 24, width: 1024, heads: 16, pixels: 256,
    pins: {
      header: part(LARGE, 0, 97_216, '6281568bfe07d6f441c4791ee5417bd8ec30ab3e714d285771e003c845300d98'),
      text: part(LARGE, 97_216, 2_262_282_248, '42a45be1f8921c5359b21e92a0f3006b2a2390c5413a0865ada41f575d00addf'),
      picture: part(LARGE, 2_262_379_464, 1_263_824_896, 'cc5864747010ad88a793d3228d9ac093ca163f77e7ad66b5c94830bfe15a63da'),
    },
  },
};

/** Both sizes share it. */
export const TOKENIZER: Pin = {
  url: huggingFaceUrl(...BASE, 'tokenizer.json'),
  bytes: 34_363_039,
  sha256: 'cb9140fae3ac5122c972d37adf83e1248471a38147ad76f8215c8872c6fd8322',
};
