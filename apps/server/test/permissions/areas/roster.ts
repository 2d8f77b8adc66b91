import { companyCalls, rosterCalls } from '@attendance/contract';
import { randomUUID } from 'node:crypto';

export const forManager = [
  'PATCH /admin/rotations/{id}',
  'DELETE /admin/rotations/{id}',
];

export const adminForManagers = [
  ...forManager,
  'GET /admin/rotations',
  'GET /admin/roster',
  'GET /admin/roster/branches',
  'GET /admin/roster/export',
  'GET /admin/roster/headcount',
  'GET /admin/roster/people',
  'GET /admin/shifts',
  'POST /admin/roster/import',
  'POST /admin/shift-assignments',
  'POST /admin/shift-assignments/clear',
  'POST /admin/shift-assignments/copy-week',
  'POST /admin/shift-assignments/lend',
  'POST /admin/shift-assignments/rotate',
];

/** The suite sends this date wherever a call takes one. */
const from = '2027-03-08';

export async function records({ hr, sari, day, night }) {
  const rotation = {
    id: randomUUID(),
    name: "Sari's crew",
    from: '2027-06-07',
    to: '2027-06-08',
    crews: [[sari.id]],
    steps: [{ shiftId: night.id, days: 1 }],
  };
  await hr.call(rosterCalls.rotate, { body: rotation });
  await hr.call(rosterCalls.updateShift, {
    params: day,
    body: { graceMin: 15, from },
  });
  await hr.call(companyCalls.update, {
    body: { workWeek: [1, 2, 3, 4, 5, 6], from },
  });
  return { byPath: { rotations: rotation } };
}
