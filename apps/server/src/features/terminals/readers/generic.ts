import type { Zone } from '@attendance/rules';
import { asFields, asText, parseJson } from './json';
import { addScan, emptyReading, type Reading } from './reading';
import { readWallTime } from './wall-time';

/** `{scans: [{pin, time, name?}]}`, the list alone, or one scan. Anything else gives undefined. */
export function itemsOf(body: Buffer): unknown[] | undefined {
  const sent = parseJson(body.toString());
  const fields = asFields(sent);
  const items = fields && 'pin' in fields ? [fields] : (fields?.scans ?? sent);
  return Array.isArray(items) ? items : undefined;
}

export function readGeneric(items: unknown[], zone: Zone): Reading {
  const reading = emptyReading();
  items.forEach((item: unknown, index) => {
    const scan = asFields(item) ?? {};
    const time = asText(scan.time);
    addScan(reading, {
      row: index + 1,
      pin: asText(scan.pin),
      time,
      // A program has no reason to send 01/02/2027, which could mean either month.
      wallTime: /^\d{4}/.test(time) ? readWallTime(time, zone) : undefined,
      name: asText(scan.name),
    });
  });
  return reading;
}
