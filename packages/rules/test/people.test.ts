import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  EDUCATION_LEVELS,
  nationalIdProblem,
  nikContradictsBirthDate,
  readEducationLevel,
  tidyNationalId,
} from '../src';

describe('a national id', () => {
  it.each([
    '3201014508900001',
    '3201 0145 0890 0001',
    '32.01.01.450890.0001',
    "'3201014508900001",
    ' 320101-450890-0001 ',
  ])('is read from %s', written => {
    expect(tidyNationalId(written)).toBe('3201014508900001');
    expect(nationalIdProblem(written)).toBeUndefined();
  });

  it.each(['3,20101E+15', '3.20101e+15', '3E+15', '3.20101E15'])(
    'is known to be ruined by Excel in %s',
    written => expect(nationalIdProblem(written)).toBe('shortened_by_excel'),
  );

  it.each(['320101450890001', '32010145089000011', 'tidak ada', '123'])(
    'is malformed in %s',
    written => expect(nationalIdProblem(written)).toBe('malformed'),
  );

  it('may be a passport number', () => {
    expect(nationalIdProblem('e 1234567')).toBeUndefined();
    expect(nationalIdProblem('533380006')).toBeUndefined();
  });

  it('keeps all sixteen digits, whatever stands between them', () => {
    const digit = fc.tuple(
      fc.integer({ min: 0, max: 9 }),
      fc.constantFrom('', ' ', '.', '-'),
    );
    fc.assert(
      fc.property(fc.array(digit, { minLength: 16, maxLength: 16 }), parts => {
        expect(tidyNationalId(parts.flat().join(''))).toBe(
          parts.map(([value]) => value).join(''),
        );
      }),
      { seed: 7 },
    );
  });

  it('holds the birth date, with 40 added to the day for women', () => {
    const contradicts = nikContradictsBirthDate;
    expect(contradicts('3201014508900001', '1990-08-05')).toBe(false);
    expect(contradicts('3201010508900001', '1990-08-05')).toBe(false);
    expect(contradicts('3201014508900001', '1990-05-08')).toBe(true);
    expect(contradicts('E1234567', '1990-05-08')).toBe(false);
  });
});

describe('an education level', () => {
  it.each([
    ['d-iii', 'D3'],
    ['DIII', 'D3'],
    ['Ahli Madya', 'D3'],
    ['D IV', 'D4'],
    ['S-1', 'S1'],
    ['sarjana', 'S1'],
    ['Sarjana Terapan', 'D4'],
    ['SLTA', 'SMA'],
    ['SMA/sederajat', 'SMA'],
    ['MTs', 'SMP'],
    ['STM', 'SMK'],
  ])('written %s is %s', (written, level) => {
    expect(readEducationLevel(written)).toBe(level);
  });

  it('reads as itself', () => {
    expect(EDUCATION_LEVELS.map(readEducationLevel)).toEqual(EDUCATION_LEVELS);
  });

  it('is never guessed', () => {
    expect(readEducationLevel('Diploma')).toBeUndefined();
    expect(readEducationLevel('')).toBeUndefined();
  });
});
