export const forManager = ['GET /punches/{id}'];

export const adminForManagers = [
  'GET /admin/fraud/waiting',
  'POST /admin/punches/review',
  'POST /admin/punches/{id}/review',
  'DELETE /admin/punches/{id}/review',
];
