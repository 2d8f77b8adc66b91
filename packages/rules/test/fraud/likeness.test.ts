import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { faceDistance, learnedFrom, matches } from '../../src';

/** So far from the average face that only the plain distance tells these apart. */
const face = (x: number, y = 0) => [50, x, y];
const matchDistance = 0.42;
const template = face(0);

describe('a face within the limit', () => {
  const passes = colleagues =>
    matches(face(0.4), { template, colleagues, matchDistance });

  it("is refused when a colleague's template is nearer", () => {
    expect([[], [face(0.9)], [face(0.78)]].map(passes)).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('is not refused for a twin', () => {
    expect(passes([face(0.2)])).toBe(true);
  });

  it('is refused among thousands only for one that is clearly nearer', () => {
    const crowd = Array(10_000).fill(face(2));
    expect([face(0.78), face(0.7)].map(one => passes([...crowd, one]))).toEqual(
      [true, false],
    );
  });
});

describe('a template', () => {
  const after = selfies =>
    selfies.reduce(
      (learned, selfie) =>
        learnedFrom(selfie, template, { template: learned, matchDistance }) ??
        learned,
      template,
    );

  it('follows a changed look, so that a selfie which was refused passes', () => {
    const passes = against =>
      matches(face(0.5), { template: against, colleagues: [], matchDistance });
    expect([template, after(Array(5).fill(face(0.3)))].map(passes)).toEqual([
      false,
      true,
    ]);
  });

  it('stays near the enrolled face, whatever steps the selfies take away from it', () => {
    const step = fc.double({ min: -0.02, max: 0.05, noNaN: true });
    fc.assert(
      fc.property(
        fc.array(fc.tuple(step, step), { maxLength: 300, size: 'max' }),
        steps => {
          let [x, y] = [0, 0];
          const selfies = steps.map(([dx, dy]) => face((x += dx), (y += dy)));
          return faceDistance(after(selfies), template) < 0.2;
        },
      ),
      { seed: 5 },
    );
  });
});
