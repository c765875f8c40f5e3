import type { Market } from '@market/contract';
import { renderSVG } from 'uqr';

/** Black on white with the standard margin, and enough error correction to survive a week outdoors. */
export const qrCodeOf = (url: string) => renderSVG(url, { ecc: 'Q', border: 4 });

export const SIGN_WORDS = {
  lead: 'Scan to see what’s fresh',
  tail: 'Follow for new listings and pickup times',
};

const escaped = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** One letter-size page. */
export const signPage = ({ name, shareUrl }: Pick<Market, 'name' | 'shareUrl'>) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${escaped(name)}</title>
<style>
  @page { size: letter; margin: 0.6in }
  body { margin: 0; color: #171717; background: #fff; font-family: system-ui, sans-serif; text-align: center }
  main { border: 4pt solid #15803d; border-radius: 28pt; padding: 0.4in; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: ${name.length > 22 ? 30 : 46}pt; line-height: 1.1 }
  h2 { margin: 14pt 0 0; font-size: 24pt; color: #15803d }
  svg { width: 5in; height: 5in; max-width: 100%; shape-rendering: crispEdges }
  p { margin: 0 0 10pt; font-size: 18pt }
</style>
<main>
  <h1>${escaped(name)}</h1>
  <h2>${SIGN_WORDS.lead}</h2>
  ${qrCodeOf(shareUrl)}
  <p>${SIGN_WORDS.tail}</p>
  <small>${escaped(shareUrl)}</small>
</main>
</html>`;
