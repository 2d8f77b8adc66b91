export const forManager = ['GET /punches/{id}'];
