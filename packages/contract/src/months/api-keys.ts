import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { ById, Id, InstantText, pageOf, text } from '../core/fields';

export const ApiKeyFields = z.object({ name: text(100) });

export const ApiKey = ApiKeyFields.extend({
  id: Id,
  createdAt: InstantText,
  lastUsedAt: InstantText.nullable(),
});
export type ApiKey = z.output<typeof ApiKey>;

export const apiKeyCalls = endpoints({
  list: {
    method: 'GET',
    path: '/admin/api-keys',
    summary: 'The keys that payroll software may use',
    access: 'hr',
    response: pageOf(ApiKey),
    topics: ['month'],
  },
  create: {
    method: 'POST',
    path: '/admin/api-keys',
    summary: 'Issue a read-only key. Its token is shown this once.',
    access: 'hr',
    body: ApiKeyFields,
    response: ApiKey.extend({ token: z.string() }),
    creates: true,
  },
  revoke: {
    method: 'DELETE',
    path: '/admin/api-keys/:id',
    summary: 'Revoke a key',
    access: 'hr',
    params: ById,
  },
});
