/** One product has one of these: 13 digits, or the 8 of an EAN-8. */
export type Barcode = string;

export interface ScannedCode {
  digits: string;
  /** Eight digits alone don't tell a UPC-E from an EAN-8. */
  isUpcE: boolean;
}

function hasRightCheckDigit(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, place) => total + +digit * (place % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

/** Puts back the zeros that UPC-E leaves out; its seventh digit says where. */
function expandUpcE(code: string): string {
  const [system, a, b, c, d, e, pattern, check] = code;
  const body = {
    0: `${a}${b}00000${c}${d}${e}`,
    1: `${a}${b}10000${c}${d}${e}`,
    2: `${a}${b}20000${c}${d}${e}`,
    3: `${a}${b}${c}00000${d}${e}`,
    4: `${a}${b}${c}${d}00000${e}`,
  }[pattern];
  return system + (body ?? `${a}${b}${c}${d}${e}0000${pattern}`) + check;
}

/** Null when the digits aren't a valid EAN-13, EAN-8, UPC-A or UPC-E. */
export function barcodeOf({ digits, isUpcE }: ScannedCode): Barcode | null {
  const isCompressed = isUpcE && digits.length === 8;
  if (isCompressed && !/^[01]/.test(digits)) {
    return null;
  }
  const whole = isCompressed ? expandUpcE(digits) : digits;
  if (!/^(\d{8}|\d{12,13})$/.test(whole) || !hasRightCheckDigit(whole)) {
    return null;
  }
  return whole.length === 12 ? `0${whole}` : whole;
}

/** What typed digits may be, likeliest first. Eight can be valid both ways. */
export function barcodeReadings(digits: string): Barcode[] {
  // Nearly every UPC-E begins with 0, and few EAN-8s do.
  const order = digits.startsWith('0') ? [true, false] : [false, true];
  const readings = order.map(isUpcE => barcodeOf({ digits, isUpcE }));
  return [...new Set(readings)].filter(reading => reading !== null);
}
