import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  mayTakeSeat,
  stepsAhead,
  type ChainProgress,
  type Organisation,
  type OrgMember,
} from '../../src';

const freshChain = (ownerId: string) => ({
  ownerId,
  decided: [],
  reassigned: {},
});

type Staff = Record<string, Partial<OrgMember>>;

const USUAL: Staff = {
  eka: { role: 'employee', managerId: 'made' },
  made: { managerId: 'sari' },
  sari: {},
  dewi: {},
  hana: { role: 'hr' },
  hadi: { role: 'hr' },
};

function organisation(
  approvalLevels: number,
  changes: Staff = {},
  deputies: Record<string, string[]> = {},
): Organisation {
  const members = Object.keys(USUAL).map<OrgMember>(id => ({
    id,
    role: 'approver',
    active: true,
    managerId: null,
    ...USUAL[id],
    ...changes[id],
  }));
  return {
    approvalLevels,
    hrIds: members.filter(m => m.active && m.role === 'hr').map(m => m.id),
    member: id => members.find(member => member.id === id),
    deputiesOf: id => deputies[id] ?? [],
  };
}

const chain = (org: Organisation, progress = freshChain('eka')) =>
  stepsAhead(org, progress).map(step => `${step.level}:${step.deciderIds}`);

const afterMade: ChainProgress = {
  ...freshChain('eka'),
  decided: [{ seat: 'manager', approverId: 'made' }],
};

describe('a new chain', () => {
  it.each<[string, Staff, string[], string[], string[]]>([
    [
      'the usual line',
      {},
      ['1:hana,hadi'],
      ['1:made', '2:hana,hadi'],
      ['1:made', '2:sari', '3:hana,hadi'],
    ],
    [
      'no manager',
      { eka: { managerId: null } },
      ['1:hana,hadi'],
      ['1:hana,hadi'],
      ['1:hana,hadi'],
    ],
    [
      'an inactive manager',
      { made: { active: false } },
      ['1:hana,hadi'],
      ['1:hana,hadi'],
      ['1:sari', '2:hana,hadi'],
    ],
    [
      'a manager who is HR',
      { eka: { managerId: 'hana' } },
      ['1:hana,hadi'],
      ['1:hana,hadi'],
      ['1:hana,hadi'],
    ],
    [
      'a senior manager who is HR',
      { made: { managerId: 'hana' } },
      ['1:hana,hadi'],
      ['1:made', '2:hana,hadi'],
      ['1:made', '2:hana,hadi'],
    ],
  ])('follows %s at one, two and three levels', (_, changes, ...expected) => {
    expect([1, 2, 3].map(n => chain(organisation(n, changes)))).toEqual(
      expected,
    );
  });

  it("leaves an HR user's own request to the other HR users", () => {
    expect(chain(organisation(2), freshChain('hana'))).toEqual(['1:hadi']);
  });

  it.each([1, 2, 3])(
    "ends a sole HR's request with their manager, at %i levels",
    levels => {
      const changes = { hadi: { active: false }, hana: { managerId: 'made' } };
      expect(chain(organisation(levels, changes), freshChain('hana'))).toEqual([
        '1:made',
      ]);
    },
  );

  it('has nobody for a sole HR with no manager', () => {
    const org = organisation(2, { hadi: { active: false } });
    expect(chain(org, freshChain('hana'))).toEqual(['1:']);
  });
});

describe('a chain under way', () => {
  it('does not ask a new manager for a level that is decided', () => {
    const org = organisation(2, { eka: { managerId: 'dewi' } });
    expect(chain(org, afterMade)).toEqual(['2:hana,hadi']);
  });

  it('skips someone who has decided and since moved up the line', () => {
    const org = organisation(3, {
      eka: { managerId: 'dewi' },
      dewi: { managerId: 'made' },
    });
    expect(chain(org, afterMade)).toEqual(['2:hana,hadi']);
  });

  it('lets a deputy decide beside the manager, unless it is their own request', () => {
    const org = organisation(
      2,
      { dewi: { managerId: 'made' } },
      { made: ['dewi'] },
    );
    expect(chain(org)[0]).toBe('1:made,dewi');
    expect(chain(org, freshChain('dewi'))[0]).toBe('1:made');
  });

  it('moves on to the last level when a level is handed to HR', () => {
    const progress = { ...freshChain('eka'), reassigned: { manager: 'hana' } };
    expect(chain(organisation(2), progress)).toEqual(['1:hana,hadi']);
  });

  it('returns a handed-over level to the manager when its holder leaves', () => {
    const progress = { ...freshChain('eka'), reassigned: { manager: 'dewi' } };
    expect(chain(organisation(2), progress)[0]).toBe('1:dewi');
    expect(
      chain(organisation(2, { dewi: { active: false } }), progress)[0],
    ).toBe('1:made');
  });

  it('gives the last level to an approver only when no HR user can take it', () => {
    const onlyMade: Staff = {
      made: { role: 'hr' },
      hana: { active: false },
      hadi: { active: false },
    };
    expect(chain(organisation(2, onlyMade), afterMade)).toEqual(['2:']);
    expect(
      mayTakeSeat(organisation(2, onlyMade), afterMade, 'hr', 'dewi'),
    ).toBe(true);
    expect(mayTakeSeat(organisation(2), afterMade, 'hr', 'dewi')).toBe(false);
  });
});

describe('any organisation, changing in any way', () => {
  const id = fc.constantFrom(...Object.keys(USUAL));
  const member = fc.record({
    role: fc.constantFrom<OrgMember['role']>(
      'employee',
      'approver',
      'approver',
      'hr',
    ),
    active: fc.constantFrom(true, true, true, false),
    managerId: fc.option(id),
  });
  const action = fc.oneof(
    fc.record({ do: fc.constant('approve' as const), pick: fc.nat() }),
    fc.record({ do: fc.constant('change' as const), id, member }),
    fc.record({ do: fc.constant('deputise' as const), id, deputy: id }),
    fc.record({ do: fc.constant('reassign' as const), id }),
    fc.record({
      do: fc.constant('levels' as const),
      levels: fc.integer({ min: 1, max: 3 }),
    }),
  );

  it('never lets anyone decide their own request or decide twice, and is stuck only with no HR user left', () => {
    fc.assert(
      fc.property(
        fc.dictionary(id, member),
        id,
        fc.integer({ min: 1, max: 3 }),
        fc.array(action, { maxLength: 25 }),
        (first, ownerId, firstLevels, actions) => {
          const staff: Staff = { ...first };
          const deputies: Record<string, string[]> = {};
          let levels = firstLevels;
          let progress = freshChain(ownerId);
          for (const next of actions) {
            const org = organisation(levels, staff, deputies);
            const steps = stepsAhead(org, progress);
            const [{ deciderIds, seat, level }] = steps;
            const barred = [
              ownerId,
              ...progress.decided.map(d => d.approverId),
            ];

            expect(level).toBe(progress.decided.length + 1);
            expect(level).toBeLessThanOrEqual(3);
            for (const decider of steps.flatMap(step => step.deciderIds)) {
              expect(barred).not.toContain(decider);
              expect(org.member(decider)?.active).toBe(true);
              expect(org.member(decider)?.role).not.toBe('employee');
            }
            if (deciderIds.length === 0) {
              expect(barred).toEqual(expect.arrayContaining([...org.hrIds]));
            }
            if (org.hrIds.some(hr => !barred.includes(hr))) {
              expect(org.hrIds).toEqual(
                expect.arrayContaining(steps.at(-1)!.deciderIds),
              );
            }

            if (next.do === 'change') staff[next.id] = next.member;
            if (next.do === 'deputise') deputies[next.id] = [next.deputy];
            if (next.do === 'levels') levels = next.levels;
            if (
              next.do === 'reassign' &&
              mayTakeSeat(org, progress, seat, next.id)
            ) {
              progress = {
                ...progress,
                reassigned: { ...progress.reassigned, [seat]: next.id },
              };
            }
            if (next.do === 'approve' && deciderIds.length > 0) {
              if (steps.length === 1) return;
              const approverId = deciderIds[next.pick % deciderIds.length]!;
              progress = {
                ...progress,
                decided: [...progress.decided, { seat, approverId }],
              };
            }
          }
        },
      ),
      { seed: 4, numRuns: 1500 },
    );
  });
});

it('gives a swap two levels, never lets one of the two approve it, and never waits on people who are all on leave', () => {
  const anyone = fc.constantFrom(...Object.keys(USUAL));
  const member = fc.record({
    managerId: fc.option(anyone),
    onLeave: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.dictionary(anyone, member),
      anyone,
      anyone,
      anyone,
      (staff, ownerId, colleagueId, deputyId) => {
        fc.pre(ownerId !== colleagueId);
        const org = organisation(3, staff, { made: [deputyId] });
        const [first, last, ...rest] = stepsAhead(org, {
          ...freshChain(ownerId),
          colleagueId,
        });
        expect([first.deciderIds, rest]).toEqual([[colleagueId], []]);
        expect(last.deciderIds).not.toContain(ownerId);
        expect(last.deciderIds).not.toContain(colleagueId);
        expect(
          last.seat === 'hr' ||
            last.deciderIds.some(id => !org.member(id).onLeave),
        ).toBe(true);
      },
    ),
    { seed: 20 },
  );
});
