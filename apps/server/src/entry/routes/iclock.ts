import {
  HOUR,
  formatInstant,
  zoneOffset,
  type Instant,
} from '@attendance/rules';
import type { Database } from '../../platform/database/database';
import {
  handOverCommands,
  recordResults,
} from '../../features/terminals/polls';
import { heartbeat, type Contact } from '../../features/terminals/contact';
import { receiveLines } from '../../features/terminals/pushes';
import {
  linesOf,
  readAttlog,
  readCommandResults,
  readOperlog,
} from '../../features/terminals/readers/zkteco';

export const ICLOCK_PATHS = [
  'cdata',
  'getrequest',
  'devicecmd',
  'ping',
  'fdata',
  'rtdata',
];

export interface IclockCall {
  /** The last part of the path, without `.aspx`. */
  path: string;
  posted: boolean;
  query: Record<string, unknown>;
  body: Buffer;
}

/** The terminal sets its clock from the reply's `Date` header and this zone. Fingers and photos are not asked for. */
function handshake({ zone }: Contact, serial: string): string {
  return [
    `GET OPTION FROM: ${serial}`,
    'ATTLOGStamp=None',
    'OPERLOGStamp=9999',
    'ATTPHOTOStamp=None',
    'ErrorDelay=30',
    'Delay=10',
    'TransTimes=00:00;12:00',
    'TransInterval=1',
    'TransFlag=TransData AttLog\tOpLog\tEnrollUser\tChgUser',
    `TimeZone=${zoneOffset(zone) / HOUR}`,
    'Realtime=1',
    'Encrypt=0',
    '',
  ].join('\n');
}

/** ZKTeco's count of seconds since 2000, in which every month has 31 days. */
export function zktecoSeconds(instant: Instant): number {
  const date = new Date(instant);
  const days =
    372 * (date.getUTCFullYear() - 2000) +
    31 * date.getUTCMonth() +
    date.getUTCDate() -
    1;
  return 86_400 * days + (Math.floor(instant / 1000) % 86_400);
}

async function upload(
  db: Database,
  contact: Contact,
  { query, body }: IclockCall,
): Promise<string> {
  // Old firmware names no table.
  const table = String(
    query.table ?? ('OpStamp' in query ? 'OPERLOG' : 'ATTLOG'),
  ).toUpperCase();
  if (!['ATTLOG', 'OPERLOG', 'BIODATA'].includes(table)) {
    await heartbeat(db, contact);
    return 'OK';
  }
  const lines = linesOf(body);
  await receiveLines(
    db,
    contact,
    lines,
    table === 'ATTLOG' ? readAttlog : readOperlog,
  );
  // Rejects and repeats count too: given less, a terminal sends the batch for ever.
  return `OK: ${lines.length}`;
}

/** The reply to one call of ZKTeco's push protocol. */
export async function answerIclock(
  db: Database,
  contact: Contact,
  call: IclockCall,
): Promise<string> {
  const { path, posted, query, body } = call;
  if (path === 'cdata' && posted) return upload(db, contact, call);
  const trusted = await heartbeat(db, contact);
  const { terminal, zone, now } = contact;
  if (path === 'cdata') {
    return query.type === 'time'
      ? `Time=${formatInstant(now, zone, 'YYYY-MM-DDTHH:mm:ssZ')}`
      : handshake(contact, String(query.SN).trim());
  }
  if (path === 'rtdata')
    return `DateTime=${zktecoSeconds(now)},ServerTZ=${formatInstant(now, zone, 'ZZ')}`;
  if (path === 'getrequest' && trusted)
    return (await handOverCommands(db, terminal, now)) || 'OK';
  if (path === 'devicecmd' && trusted)
    await recordResults(db, terminal, readCommandResults(body), now);
  return 'OK';
}
