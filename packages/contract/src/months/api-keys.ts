import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { ById, Id, InstantText, pageOf, text } from '../core/fields';

export const ApiKeyFields = z.object({ id: Id.optional(), name: text(100) });
export type ApiKeyFields = z.output<typeof ApiKeyFields>;

export const ApiKey = ApiKeyFields.extend({
  id: Id,
  createdAt: InstantText,
  lastUsedAt: InstantText.nullable(),
  /** The HR user who made it, or who took it over. */
  holderId: Id,
  holderName: z.string().nullable(),
  /** A key works only while its holder is an HR user with access. */
  works: z.boolean(),
});
export type ApiKey = z.output<typeof ApiKey>;

export const IssuedApiKey = ApiKey.extend({
  /** Null on a repeat, since only its hash is kept. */
  token: z.string().nullable(),
});
export type IssuedApiKey = z.output<typeof IssuedApiKey>;

export const apiKeyCalls = endpoints({
  list: {
    method: 'GET',
    path: '/admin/api-keys',
    summary: 'The keys that payroll software may use',
    access: 'hr',
    response: pageOf(ApiKey),
    topics: ['month', 'people'],
  },
  create: {
    method: 'POST',
    path: '/admin/api-keys',
    summary: 'Issue a read-only key. Its token is shown this once.',
    access: 'hr',
    body: ApiKeyFields,
    response: IssuedApiKey,
    creates: true,
  },
  takeOver: {
    method: 'POST',
    path: '/admin/api-keys/:id/take-over',
    summary: "Become a key's holder, so that it outlasts its maker's access",
    access: 'hr',
    params: ById,
  },
  revoke: {
    method: 'DELETE',
    path: '/admin/api-keys/:id',
    summary: 'Revoke a key',
    access: 'hr',
    params: ById,
  },
});
