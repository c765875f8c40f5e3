export const MAX_PRICE_CENTS = 100_000_00;

export type TypedAmount = { cents: number } | { problem: string };

const AMOUNT = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+)?(?:\.(\d*))?$/;

/** Reads dollars as people type them: "4", "$4.50", "1,200", ".75", "75¢". */
export function readDollars(typed: string): TypedAmount {
  const shown = typed.trim();
  const text = shown.normalize('NFKC').replace(/^(?:US)?\$\s*|\s*(?:\$|dollars?|usd)$/gi, '');
  const inCents = /^(\d{1,2})\s*(?:¢|c|cents?)$/i.exec(text);
  if (inCents) return { cents: Number(inCents[1]) };
  if (/^-/.test(text)) return { problem: 'An amount cannot be negative' };
  if (/^\d+,\d{1,2}$/.test(text)) return { problem: `Use a period for cents: ${text.replace(',', '.')}` };

  const [, dollars = '', fraction = ''] = AMOUNT.exec(text) ?? [];
  if (!dollars && !fraction) return { problem: 'Enter an amount like 4 or 4.50' };
  if (fraction.length > 2) {
    return {
      problem: `"${shown}" has more than two decimals. Use a comma for thousands, or two decimals for cents`,
    };
  }
  const cents = Number(dollars.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
  return cents > MAX_PRICE_CENTS ? { problem: 'An amount can be $100,000 at most' } : { cents };
}

/** "$4", "$4.50", "-$1,200". */
export function showDollars(cents: number): string {
  const digits = cents % 100 === 0 ? 0 : 2;
  const amount = (Math.abs(cents) / 100).toLocaleString('en-US', { minimumFractionDigits: digits });
  return `${cents < 0 ? '-' : ''}$${amount}`;
}
