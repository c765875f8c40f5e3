// Controls (NUL breaks PostgreSQL), lone surrogates, zero-width spaces and direction overrides.
const INVISIBLE = /(?![\n\t])[\p{Cc}\p{Cs}\u200B\u2060\uFEFF\u00AD\u202A-\u202E\u2066-\u2069]/gu;

export const cleanText = (text: string) =>
  text.replace(/\r\n?/g, '\n').replace(INVISIBLE, '').normalize('NFC').trim();

/** Lower-case words without accents or apostrophes, so that "Jalapeño’s" meets "jalapenos". */
export const plainWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’‘`]/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const STREET_ADDRESS =
  /\b\d{1,6} +(?:(?!(?:min|minute|mile|block|hour)s?\b)[\p{L}\d.'’]+ +){1,3}(?:street|st|avenue|ave|road|rd|boulevard|blvd|lane|ln|drive|dr|court|way|place|terrace|circle|highway|hwy|parkway|pkwy)\b/iu;

/** Whether public text seems to give away a street address. */
export const mentionsStreetAddress = (text: string) => STREET_ADDRESS.test(text);
