import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { enrolmentFault, selfieFault, templateOf } from '../../src';

const face = (at: number, noseOffset = 0, accompanied = false) => ({
  descriptor: [at, 0],
  noseOffset,
  accompanied,
});
const honest = {
  front: face(0.1),
  turned: face(0.5, -0.4),
  turn: 'left',
  template: [0, 0],
  colleagues: [],
  matchDistance: 0.42,
  reused: false,
};

describe('a selfie', () => {
  it.each([
    [undefined, {}],
    [undefined, { turn: 'right', turned: face(0.5, 0.4) }],
    ['no_face', { turned: null }],
    ['masked', { front: { ...face(0.1), obscured: 'masked' }, turned: null }],
    ['many_faces', { front: face(0.1, 0, true) }],
    ['not_frontal', { front: face(0.1, 0.4), turned: face(0.1, 0) }],
    ['no_match', { front: face(0.48) }],
    ['masked', { front: { ...face(0.48), obscured: 'masked' } }],
    [
      'too_dark',
      {
        front: { ...face(0.1), obscured: 'too_dark' },
        turned: face(0.8, -0.4),
      },
    ],
    [undefined, { front: { ...face(0.1), obscured: 'masked' } }],
    ['no_turn', { turned: face(0.1, -0.19) }],
    ['no_turn', { front: face(0.1, -0.2), turned: face(0.1, -0.3) }],
    ['wrong_turn', { turn: 'right' }],
    ['other_face', { turned: face(0.8, -0.4) }],
    ['reused', { reused: true }],
  ])('has the fault %s with %j', (fault, change) => {
    expect(selfieFault({ ...honest, ...change })).toBe(fault);
  });

  it('without a template still needs its turn', () => {
    const front = { ...face(0), descriptor: null };
    const photoOnly = { ...honest, template: null, front };
    expect(
      selfieFault({ ...photoOnly, turned: { ...front, noseOffset: -0.4 } }),
    ).toBeUndefined();
    expect(selfieFault({ ...photoOnly, turned: front })).toBe('no_turn');
  });

  it('never passes for both directions', () => {
    const offset = fc.double({ min: -1, max: 1, noNaN: true });
    fc.assert(
      fc.property(offset, offset, (front, turned) =>
        ['left', 'right'].some(turn =>
          selfieFault({
            ...honest,
            turn,
            front: face(0, front),
            turned: face(0, turned),
          }),
        ),
      ),
      { seed: 3 },
    );
  });
});

describe('an enrolment', () => {
  it.each([
    [undefined, [face(0)]],
    [undefined, [face(0), face(0.3, 0.4)]],
    ['no_face', [face(0), null]],
    ['many_faces', [face(0, 0, true)]],
    ['not_frontal', [face(0, 0.4)]],
    ['other_face', [face(0), face(0.1), face(0.8)]],
  ])('has the fault %s with %j', (fault, photos) => {
    expect(enrolmentFault(photos)).toBe(fault);
  });

  it('gives a template that lies between its frontal photos', () => {
    expect(templateOf([face(0), face(0.5, 0.4), face(0.2)])).toEqual([0.1, 0]);
  });
});
