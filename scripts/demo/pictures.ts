import sharp from 'sharp';

const SHAPES = {
  round: (
    color: string,
  ) => `<circle r="92" fill="${color}"/><ellipse cx="-32" cy="-34" rx="22" ry="13" fill="#fff" opacity=".3" transform="rotate(-20)"/>
    <path d="M0-84l-38-14 28-8-4-26 18 20 30-14-14 24 24 16z" fill="#3f7d35"/>`,
  long: (
    color: string,
  ) => `<g transform="rotate(32)"><rect x="-38" y="-150" width="76" height="290" rx="38" fill="${color}"/>
    <rect x="-18" y="-120" width="10" height="220" rx="5" fill="#fff" opacity=".25"/><rect x="-11" y="-176" width="22" height="36" rx="6" fill="#6b8e23"/></g>`,
  leaf: (color: string) => `<path d="M0 140C-130 40-90-90 0-150 90-90 130 40 0 140z" fill="${color}"/>
    <path d="M0 170V-110M0 70l-52-52M0 70l52-52M0 0l-44-48M0 0l44-48" stroke="#fff" stroke-opacity=".4" stroke-width="6" fill="none"/>`,
  egg: (color: string) =>
    `<path d="M0-105C55-105 82-10 82 25A82 80 0 0 1-82 25C-82-10-55-105 0-105z" fill="${color}"/>`,
  jar: (
    color: string,
  ) => `<rect x="-78" y="-80" width="156" height="195" rx="28" fill="${color}"/><rect x="-68" y="-118" width="136" height="40" rx="8" fill="#b8a06a"/>
    <rect x="-54" y="-20" width="108" height="76" rx="10" fill="#fffaf0"/>`,
  loaf: (color: string) =>
    `<ellipse rx="135" ry="82" fill="${color}"/><path d="M-75 25l35-62M-15 32l35-70M45 28l32-58" stroke="#f6e3b8" stroke-width="14" stroke-linecap="round"/>`,
  flower: (color: string) =>
    Array.from(
      { length: 12 },
      (_, petal) => `<ellipse cy="-72" rx="22" ry="46" fill="${color}" transform="rotate(${petal * 30})"/>`,
    ).join('') + '<circle r="42" fill="#5b3a1a"/>',
};

export type Shape = keyof typeof SHAPES;

const PLACES = [
  [250, 250, -12],
  [600, 220, 8],
  [950, 260, 16],
  [410, 550, 6],
  [790, 560, -10],
];

/** A drawing that nobody could take for a neighbor's photo. */
export async function drawGoods(shape: Shape, color: string) {
  const goods = PLACES.map(
    ([x, y, turn]) =>
      `<g transform="translate(${x} ${y}) rotate(${turn}) scale(1.25)">${SHAPES[shape](color)}</g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    <rect width="1200" height="800" fill="#fbf4e6"/><rect width="1200" height="800" fill="${color}" opacity=".14"/>${goods.join('')}</svg>`;
  return new Uint8Array(await sharp(Buffer.from(svg)).jpeg().toBuffer());
}
