export const open = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/activate',
  'POST /auth/office/activate',
  'POST /auth/office/sign-in',
  'POST /auth/sign-in',
];
