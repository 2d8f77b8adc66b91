import { terminalCalls } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import {
  zktecoRequest,
  zktecoScans,
  type TerminalRequest,
} from '../../src/features/terminals/simulator';
import { newCompany } from '../support/world';

export const BRANCH_ADDRESS = '192.0.2.10';

/** `'7 03-01 08:00'` is PIN 7 on 1 March 2027. A year and seconds may be given too. */
export function scanOf(text: string) {
  const [pin, date, time] = text.split(' ');
  return {
    pin,
    wallTime: `${date.length > 5 ? date : `2027-${date}`} ${time.padEnd(8, ':00')}`,
  };
}

/** Registers a terminal for a company, with ways to call as it and to read what HR sees. */
export async function addTerminal(server, { hr, branch }, fields = {}) {
  const body = {
    name: 'Front door',
    branchId: branch.id,
    serial: randomUUID(),
    kind: 'zkteco',
    ...fields,
  };
  const terminal = await hr.call(terminalCalls.create, { body });
  const params = { id: terminal.id };
  const send = (request: TerminalRequest, remoteAddress = BRANCH_ADDRESS) =>
    server.app.inject({ ...request, remoteAddress });
  const items = async (endpoint, input) =>
    (await hr.call(endpoint, input)).items;
  return {
    ...terminal,
    params,
    send,
    iclock: async (path: string, text?: string, from?: string) =>
      (await send(zktecoRequest(terminal.serial, path, text), from)).body,
    push: async (scans: string[], from?: string) =>
      (await send(zktecoScans(terminal.serial, scans.map(scanOf)), from)).body,
    upload: (file: string | Buffer, query = {}) =>
      hr.call(terminalCalls.import, {
        params,
        query,
        files: { file: Buffer.from(file) },
      }),
    map: (pin: string, person: { id: string } | null, from?: string) =>
      hr.call(terminalCalls.mapPins, {
        body: {
          items: [
            {
              terminalId: terminal.id,
              pin,
              employeeId: person?.id ?? null,
              from,
            },
          ],
        },
      }),
    read: () => hr.call(terminalCalls.read, { params }),
    log: () => items(terminalCalls.log, { params }),
    pins: (show = 'open') =>
      items(terminalCalls.pins, { query: { terminalId: terminal.id, show } }),
    holds: async () =>
      (
        await items(terminalCalls.heldScans, {
          query: { terminalId: terminal.id },
        })
      ).map(scan => scan.reason),
  };
}

/** A company that starts on 1 March 2027, with Sari as employee 7 and a terminal. */
export async function newSite(server, fields = {}) {
  const company = await newCompany(server);
  const sari = await company.hire({ fullName: 'Sari', employeeNumber: '7' });
  return {
    ...company,
    sari,
    terminal: await addTerminal(server, company, fields),
    /** A month's punches, such as `03-01 in 08:00`, on Jakarta's clock. */
    async punches(person: { id: string } = sari, month = '2027-03') {
      const { punches } = await company.summary(person, month);
      const clock = (at: string) =>
        new Date(Date.parse(at) + 7 * 3600_000).toJSON().slice(11, 16);
      return punches.map(
        ({ workDate, type, at }) => `${workDate.slice(5)} ${type} ${clock(at)}`,
      );
    },
  };
}
