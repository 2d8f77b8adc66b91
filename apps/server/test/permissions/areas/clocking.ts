const REVIEWING = [
  'POST /admin/punches/{id}/review',
  'DELETE /admin/punches/{id}/review',
];

export const forManager = ['GET /punches/{id}', ...REVIEWING];

export const adminForManagers = [
  'GET /admin/fraud/waiting',
  'POST /admin/punches/review',
  ...REVIEWING,
];
