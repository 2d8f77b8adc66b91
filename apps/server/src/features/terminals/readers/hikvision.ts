import { zoneOffset, type Zone } from '@attendance/rules';
import { XMLParser } from 'fast-xml-parser';
import { asFields, asText, parseJson, type Fields } from './json';
import {
  addScan,
  emptyReading,
  plainText,
  unreadable,
  type Reading,
} from './reading';
import { offsetIn, readWallTime } from './wall-time';

const ACCESS_EVENT = '5';
/** The sub-events that mean a person was recognised, by any mix of card, finger, face, iris, password, QR code and phone. */
const RECOGNISED = [
  1, 2, 16, 38, 40, 43, 46, 54, 57, 60, 63, 66, 69, 72, 75, 77, 101, 153, 156,
  159, 179, 181, 190,
];
/** The rest of these ranges are refusals, time-outs and the door's own doings. */
const KNOWN_RANGES = [
  [1, 15],
  [17, 33],
  [35, 80],
  [101, 104],
  [151, 157],
  [159, 160],
  [179, 181],
] as const;
const MAX_EVENT_CHARS = 64 * 1024;
const MAX_PARTS = 10;

const xml = new XMLParser({
  parseTagValue: false,
  processEntities: false,
  removeNSPrefix: true,
});

function parseEvent(part: string): Fields | undefined {
  const text = part.trim();
  if (text.length > MAX_EVENT_CHARS) return undefined;
  if (!text.startsWith('<')) return asFields(parseJson(text));
  try {
    return asFields(asFields(xml.parse(text))?.EventNotificationAlert);
  } catch {
    return undefined;
  }
}

/** Firmware differs in how it names and types the parts, so the body's own first line gives the boundary. */
function partsOf(body: Buffer): string[] {
  const text = body.toString().trimStart();
  const boundary = /^--\S{1,70}/.exec(text)?.[0];
  if (!boundary) return [text];
  return text
    .split(boundary, MAX_PARTS)
    .map(part => part.slice(Math.max(0, part.search(/\n\r?\n/))));
}

/** One event of HTTP listening: multipart, bare JSON or XML. */
export function readHikvision(body: Buffer, zone: Zone): Reading {
  const reading = emptyReading();
  if (body.length === 0) return reading;
  const event = partsOf(body).map(parseEvent).find(Boolean);
  if (!event) return unreadable(body);
  const access = asFields(event.AccessControllerEvent) ?? {};
  const pin = asText(access.employeeNoString ?? access.employeeNo);
  const verify = asText(access.subEventType);
  if (asText(access.majorEventType) !== ACCESS_EVENT || pin === '')
    return reading;
  const time = asText(event.dateTime);
  if (!RECOGNISED.includes(+verify)) {
    if (!KNOWN_RANGES.some(([from, to]) => from <= +verify && +verify <= to)) {
      const text = plainText(`PIN ${pin}, ${time}, #${verify}`, 100);
      reading.rejected.push({ row: 1, code: 'unknown_event', text });
    }
    return reading;
  }
  addScan(reading, {
    row: 1,
    pin,
    time,
    wallTime: readWallTime(time, zone),
    status: asText(access.attendanceStatus),
    verify,
    name: asText(access.name),
  });
  const offset = reading.scans.length > 0 ? offsetIn(time) : undefined;
  if (offset !== undefined && offset !== zoneOffset(zone)) {
    // The date and the offset alone, so that a day's scans warn once.
    const text = `${time.slice(0, 10)} ${/(Z|[+-][\d:]+)$/i.exec(time)?.[0]}`;
    reading.events.push({ code: 'wrong_zone', text });
  }
  return reading;
}
