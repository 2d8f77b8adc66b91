import { randomUUID } from 'node:crypto';
import type { Actor } from '../support';
import { pdf } from '../people/samples';
import { AREAS } from './areas';

const ORDER = ['get', 'patch', 'put', 'post', 'delete'];

/** Every operation that the running server describes, reads first and deletions last. */
export async function operationsOf(visitor: Actor) {
  const { paths } = await (await visitor.fetch('/openapi.json')).json();
  return ORDER.flatMap(method =>
    Object.keys(paths)
      .filter(path => paths[path][method])
      .map(path => ({
        ...paths[path][method],
        name: `${method.toUpperCase()} ${path}`,
        access: paths[path][method]['x-access'],
        method: method.toUpperCase(),
        path,
      })),
  );
}

/** Values for fields whose rules the schema alone does not state. */
const BY_NAME = {
  month: '2027-03',
  year: 2027,
  email: 'someone@test.example',
  level: 'S1',
  weekStart: '2027-02-22',
  days: 1,
  consent: 'true',
  ...Object.assign({}, ...AREAS.map(area => area.samples)),
};
const BY_FORMAT = {
  date: '2027-03-08',
  'date-time': '2027-03-01T02:00:00Z',
  binary: pdf(),
};

/** A value that fits a JSON schema. `idFor` gives the fields that name a record, which are sent even when optional. */
function sample(schema, name, idFor) {
  const [variant] = schema.anyOf ?? schema.oneOf ?? [];
  if (variant && !(name in BY_NAME)) return sample(variant, name, idFor);
  if (schema.type === 'array')
    return [sample(schema.items, name.replace(/s$/, ''), idFor)];
  if (schema.properties) {
    const sent = Object.keys(schema.properties).filter(
      key => schema.required?.includes(key) || idFor(key.replace(/s$/, '')),
    );
    return Object.fromEntries(
      sent.map(key => [key, sample(schema.properties[key], key, idFor)]),
    );
  }
  const known =
    (schema.type === 'string' ? idFor(name) : undefined) ??
    BY_NAME[name] ??
    schema.const ??
    schema.enum?.find(value => value !== 'release') ??
    BY_FORMAT[schema.format];
  if (known !== undefined) return known;
  if (schema.type === 'boolean') return false;
  if (schema.type !== 'string') return Math.max(schema.minimum ?? 1, 1);
  return { start: '08:00', end: '17:00' }[name] ?? 'SomeValidText';
}

function encode(operation, idFor) {
  const [type, content] =
    Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
  if (!content) return {};
  const body = sample(content.schema, '', idFor);
  if (type === 'application/json')
    return { body: JSON.stringify(body), headers: { 'content-type': type } };
  if (operation.path.endsWith('/import'))
    body.file = new File(
      ['7\t2027-03-01 07:00:00\t1\t0\t1\t0\n'],
      'attlog.dat',
    );
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) form.append(name, value);
  return { body: form };
}

/** Makes a well-formed call, so that only a permission can stand in its way. */
export async function perform(
  actor: Actor,
  operation,
  idFor: (field: string) => string | undefined,
) {
  let { path } = operation;
  const query = new URLSearchParams();
  for (const { name, in: place, required, schema } of operation.parameters ??
    []) {
    const value = sample(schema, name, idFor);
    if (place === 'path') path = path.replace(`{${name}}`, value);
    else if (required || idFor(name)) query.set(name, value);
  }
  const response = await actor.fetch(`${path}?${query}`, {
    method: operation.method,
    // Beside a record in the path, a body's id names what the call would create.
    ...encode(operation, field =>
      field === 'id' && operation.path.includes('{id}')
        ? randomUUID()
        : idFor(field),
    ),
  });
  const endless = response.headers.get('content-type') === 'text/event-stream';
  const text = endless
    ? ((await response.body.cancel()) ?? '')
    : await response.text();
  if (operation.path === '/auth/sign-out' && response.ok) await actor.signIn();
  return { status: response.status, text };
}
