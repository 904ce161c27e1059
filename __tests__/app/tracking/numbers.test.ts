import { formatTenths, readNumber, roundTo } from '../../../src/domain/numbers';
import {
  formatHeight,
  formatWeight,
  fromKg,
  toCm,
  toFeetAndInches,
  toKg,
} from '../../../src/domain/units';
import { fc } from './support/forms';

describe('reading a number', () => {
  it.each([
    ['112,4', 112.4],
    [' 112.4 ', 112.4],
    ['.5', 0.5],
    ['5.', 5],
    ['0,250', 0.25],
    ['1 200', 1200],
    ['1\u202f200,5', 1200.5],
  ])('reads "%s" as %d', (typed, value) => {
    expect(readNumber(typed)).toEqual({ value });
  });

  it.each(['12abc', '-5', '1e2', '1.2.3', '.', '0x10', '1 2', 'Infinity'])(
    'refuses "%s"',
    typed => {
      expect(readNumber(typed)).toEqual({
        problem: 'Use digits only, like 12 or 12.5.',
      });
    },
  );

  it('says that 1,200 is ambiguous', () => {
    expect(readNumber('1,200')).toEqual({
      problem: '1,200 could mean 1200 or 1.2. Type it without the comma.',
    });
  });

  it('reads any number the same with either mark and with stray spaces', () => {
    const spaces = fc.constantFrom('', ' ', '\u00a0', '\t ');
    fc.assert(
      fc.property(
        fc.nat(500_000),
        fc.constantFrom('.', ','),
        spaces,
        (hundredths, mark, space) => {
          const typed = (hundredths / 100).toFixed(2).replace('.', mark);
          expect(readNumber(space + typed + space)).toEqual({
            value: hundredths / 100,
          });
        },
      ),
    );
  });

  it('gives a usable number or a reason for any text', () => {
    const text = fc.string({
      unit: fc.constantFrom(...'0123456789., -e'),
      maxLength: 40,
      size: 'max',
    });
    fc.assert(
      fc.property(
        fc.oneof(
          text,
          text.map(long => long.slice(0, 4)),
        ),
        typed => {
          const reading = readNumber(typed);
          return 'value' in reading
            ? Number.isFinite(reading.value) && reading.value >= 0
            : reading.problem.length > 0;
        },
      ),
    );
  });

  it('rounds every exact half up', () => {
    fc.assert(
      fc.property(fc.nat(100_000), hundredths => {
        expect(roundTo((hundredths * 10 + 5) / 1000, 2)).toBe(
          (hundredths + 1) / 100,
        );
      }),
    );
  });
});

describe('units', () => {
  it('shows 100 kg as 220.5 lb, 170 cm as 5 ft 7 in and 182 cm as 6 ft 0 in', () => {
    expect(formatWeight(100, 'imperial')).toBe('220.5 lb');
    expect(formatHeight(170, 'imperial')).toBe('5 ft 7 in');
    expect(formatHeight(182, 'imperial')).toBe('6 ft 0 in');
  });

  it('shows any weight in pounds as it was typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 441, max: 8818 }), tenths => {
        const kg = toKg(tenths / 10, 'imperial');
        expect(kg).toBeCloseTo(tenths * 0.045359237, 10);
        expect(formatTenths(fromKg(kg, 'imperial'))).toBe(
          (tenths / 10).toFixed(1),
        );
      }),
    );
  });

  it('shows any height to the nearest inch, and never with 12 inches', () => {
    fc.assert(
      fc.property(fc.integer({ min: 9000, max: 25_000 }), hundredths => {
        const { feet, inches } = toFeetAndInches(hundredths / 100);
        expect(inches).toBeLessThan(12);
        expect(Math.abs(toCm(feet, inches) - hundredths / 100)).toBeLessThan(
          1.2701,
        );
      }),
    );
  });
});
