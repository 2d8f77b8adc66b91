export const forManager = [
  'GET /requests/{id}',
  'GET /requests/{id}/briefing',
  'GET /team/requests/{id}',
  'POST /requests/{id}/decision',
  'POST /team/requests/{id}/decision',
  'POST /approvals/approve',
];
