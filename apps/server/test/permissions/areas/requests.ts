export const forManager = [
  'GET /requests/{id}',
  'GET /requests/{id}/briefing',
  'POST /requests/{id}/decision',
  'POST /approvals/approve',
];
