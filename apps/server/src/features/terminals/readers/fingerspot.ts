import type { Zone } from '@attendance/rules';
import { asFields, asText, parseJson, type Fields } from './json';
import {
  addScan,
  addUser,
  emptyReading,
  unreadable,
  type Reading,
} from './reading';
import { readWallTime } from './wall-time';

/** A length of four bytes, then JSON, then blocks that are never looked at. Related firmware sends the JSON alone. */
function messageIn(body: Buffer): Fields | undefined {
  const end = body.length > 4 ? 4 + body.readUInt32LE() : Infinity;
  const json = end <= body.length ? body.subarray(4, end) : body;
  return asFields(parseJson(json.toString().replaceAll('\0', '')));
}

/** One message of the FK push protocol, which the header `request_code` names. */
export function readFingerspot(
  requestCode: string,
  body: Buffer,
  zone: Zone,
): Reading {
  const reading = emptyReading();
  const isScan = requestCode === 'realtime_glog';
  if (!isScan && requestCode !== 'realtime_enroll_data') return reading;
  const message = messageIn(body);
  if (!message) return unreadable(body);
  const pin = asText(message.user_id ?? message.userId);
  if (isScan) {
    const time = asText(message.io_time ?? message.time);
    addScan(reading, {
      row: 1,
      pin,
      time,
      wallTime: readWallTime(time, zone),
      status: asText(message.io_mode ?? message.inOut),
      verify: asText(message.verify_mode ?? message.verifyMode),
    });
  } else {
    addUser(reading, { pin, name: asText(message.user_name) });
  }
  return reading;
}
