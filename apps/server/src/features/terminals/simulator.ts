/** The requests that terminals make, for the demo, the tests and the benchmark. */
export interface TerminalRequest {
  method: 'GET' | 'POST';
  url: string;
  headers?: Record<string, string>;
  payload?: Buffer;
}

export interface SimulatedScan {
  pin: string;
  /** `YYYY-MM-DD HH:mm:ss`. */
  wallTime: string;
}

export function zktecoRequest(
  serial: string,
  path: string,
  body?: string,
): TerminalRequest {
  const [name, query] = path.split('?');
  const url = `/iclock/${name}?SN=${encodeURIComponent(serial)}`;
  return {
    method: body === undefined ? 'GET' : 'POST',
    url: query ? `${url}&${query}` : url,
    headers: {
      'user-agent': 'iClock Proxy/1.09',
      'content-type': 'text/plain',
    },
    payload: body === undefined ? undefined : Buffer.from(body),
  };
}

export function zktecoScans(
  serial: string,
  scans: readonly SimulatedScan[],
): TerminalRequest {
  const lines = scans.map(
    scan => `${scan.pin}\t${scan.wallTime}\t0\t1\t0\t0\t0\n`,
  );
  return zktecoRequest(serial, 'cdata?table=ATTLOG&Stamp=9999', lines.join(''));
}

export function fingerspotRequest(
  serial: string,
  requestCode: string,
  message: object,
): TerminalRequest {
  const json = Buffer.from(`${JSON.stringify(message)}\0`);
  const length = Buffer.alloc(4);
  length.writeUInt32LE(json.length);
  return {
    method: 'POST',
    url: '/',
    headers: {
      'content-type': 'application/octet-stream',
      request_code: requestCode,
      dev_id: serial,
      trans_id: '1',
    },
    payload: Buffer.concat([length, json]),
  };
}

export function fingerspotScan(
  serial: string,
  { pin, wallTime }: SimulatedScan,
): TerminalRequest {
  return fingerspotRequest(serial, 'realtime_glog', {
    user_id: pin,
    io_time: wallTime.replace(/\D/g, ''),
  });
}

/** `dateTime` carries its offset. Sub-event 75 is a recognised face. */
export function hikvisionEvent(
  pushPath: string,
  pin: string,
  dateTime: string,
  subEventType = 75,
): TerminalRequest {
  const event = JSON.stringify({
    eventType: 'AccessControllerEvent',
    dateTime,
    AccessControllerEvent: {
      majorEventType: 5,
      subEventType,
      employeeNoString: pin,
    },
  });
  return {
    method: 'POST',
    url: pushPath,
    headers: { 'content-type': 'multipart/form-data; boundary=MIME_boundary' },
    payload: Buffer.from(
      `--MIME_boundary\r\nContent-Disposition: form-data; name="event_log"\r\n\r\n${event}\r\n--MIME_boundary--\r\n`,
    ),
  };
}
