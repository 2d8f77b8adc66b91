import { addDays, formatDate } from '@attendance/rules';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readWrittenDate } from '../../src/platform/spreadsheets/written-date';

const read = (text: string) => readWrittenDate(text, 2037)?.date;

describe('a written date', () => {
  it.each([
    '1990-08-05',
    '1990/8/5',
    '19900805',
    '1990-08-05 00:00:00',
    '1990-08-05T00:00:00.000Z',
    '05/08/1990',
    '5-8-90',
    '5.8.1990',
    '05/08/1990 08.30',
    '05/08/1990 8:30 AM',
    '5 Agustus 1990',
    '5 AGT 1990',
    '05-Ags-90',
    '5 Aug. 1990',
    'August 5th, 1990',
    'Minggu, 5 Agustus 1990',
    'Minggu 05/08/1990',
    'Bandung, 5 Agustus 1990',
    '33090',
  ])('reads %s as 5 August 1990', text => {
    expect(read(text)).toBe('1990-08-05');
  });

  it.each([
    '31/02/2027',
    '29/02/2027',
    '03/25/2027',
    '00/01/2027',
    '5 Agustus',
    'Agustus 1990',
    '1990',
    '5 Agustis 1990',
    '5/8/199',
    '1899-12-30 08:00:00',
    'besok',
  ])('refuses %s', text => {
    expect(read(text)).toBeUndefined();
  });

  it('puts a two-digit year no later than the last year allowed', () => {
    expect(readWrittenDate('1/1/27', 2027)?.date).toBe('2027-01-01');
    expect(readWrittenDate('1/1/28', 2027)?.date).toBe('1928-01-01');
  });

  it('says when only the day-first rule decided it', () => {
    const orders = ['01/02/2027', '13/02/2027', '02/02/2027', '1 Feb 2027'].map(
      text => readWrittenDate(text, 2037)?.order,
    );
    expect(orders).toEqual(['assumed', 'proven', undefined, undefined]);
  });

  it('reads back any date in any common spelling, in both languages', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 30_000 }),
        fc.constantFrom(
          'DD/MM/YYYY',
          'D-M-YY',
          'D MMMM YYYY',
          'DD-MMM-YY',
          'MMM D, YYYY',
          'dddd, D MMMM YYYY',
          'YYYY.MM.DD',
        ),
        fc.constantFrom('en' as const, 'id' as const),
        (days, pattern, language) => {
          const date = addDays('1950-01-01', days);
          expect(read(formatDate(date, pattern, language))).toBe(date);
        },
      ),
      { seed: 8, numRuns: 1000 },
    );
  });
});
