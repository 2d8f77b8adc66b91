import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../support';

export function credentials(email: string, rest = {}) {
  return { email, password: PASSWORD, deviceId: randomUUID(), ...rest };
}

/** One call from a chosen address, which a real socket on loopback cannot have. */
export async function post(
  server,
  url: string,
  payload: object,
  remoteAddress = '10.0.0.1',
) {
  const response = await server.app.inject({
    method: 'POST',
    url,
    payload,
    remoteAddress,
  });
  return { status: response.statusCode, body: response.json() };
}
