export type NumberReading = { value: number } | { problem: string };

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SPACED_THOUSANDS = /^\d{1,3}(\s\d{3})+([.,]\d*)?$/;
const COMMA_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;
const LONGEST_NUMBER = 30;

/** Reads every number that a person types. Either decimal mark is accepted. */
export function readNumber(typed: string): NumberReading {
  const text = typed.trim();
  if (text.length > LONGEST_NUMBER) {
    return { problem: 'That number is too long.' };
  }
  if (COMMA_THOUSANDS.test(text)) {
    const [whole, decimal] = [text.replace(',', ''), text.replace(',', '.')];
    return {
      problem: `${text} could mean ${whole} or ${Number(decimal)}. Type it without the comma.`,
    };
  }
  if (!DECIMAL.test(text) && !SPACED_THOUSANDS.test(text)) {
    return { problem: 'Use digits only, like 12 or 12.5.' };
  }
  return { value: Number(text.replace(/\s/g, '').replace(',', '.')) };
}

export function roundTo(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  // Binary fractions put some exact halves (1.005) just below the half.
  return Math.round(Number((value * factor).toPrecision(15))) / factor;
}

/** Without trailing zeros: 7.5, 50. */
export function formatNumber(value: number, decimals = 1): string {
  return String(roundTo(value, decimals));
}

/** Always one decimal, so that a column lines up: 287.0. */
export function formatTenths(value: number): string {
  return roundTo(value, 1).toFixed(1);
}
