import { SignInFields } from '@attendance/contract';
import { z } from 'zod';
import { defaultServerUrl, inBrowser } from '../services/config';
import { ServerFields } from './server-address';

/** What an activation slip's QR code tells. The code itself is typed. */
export interface Slip {
  server: string;
  login: string;
}

const APP_LINK = 'hadir://activate?';
const Slip = z.object({
  // Self-service has one server, also on plain HTTP.
  server: inBrowser ? z.literal(defaultServerUrl) : ServerFields.shape.address,
  login: SignInFields.shape.email,
});

/** Opens the installed app on the slip. */
export function appLink(slip: Slip): string {
  return APP_LINK + new URLSearchParams({ ...slip }).toString();
}

/** The slip in an `appLink` or a `slipLink`. */
export function slipIn(link: string): Slip | undefined {
  const [, origin, fields] =
    /^(?:hadir:\/\/activate\/?\?|(.+)\/me\/#)(.+)$/.exec(link) ?? [];
  try {
    const given = new URLSearchParams(fields);
    const server = origin ?? given.get('server');
    return Slip.parse({ server, login: given.get('login') });
  } catch {
    return undefined;
  }
}
