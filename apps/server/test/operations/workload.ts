import {
  fileCalls,
  punchCalls,
  requestCalls,
  terminalCalls,
} from '@attendance/contract';
import { addDays, isoWeekday } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';

export const pdf = (text = randomUUID()) =>
  Buffer.from(`%PDF-1.4\n${text}\n%%EOF`);

/** Sends the same thing until the server answers it, as a phone or a terminal does. */
export async function untilAnswered(send) {
  for (;;) {
    const answer = await send().catch(error => {
      if (!(error instanceof TypeError) && !/: 50\d /.test(error.message))
        throw error;
    });
    if (answer && !(answer.status >= 500)) return answer;
    await sleep(25);
  }
}

/** Punches, sick leave with a note, and terminal scans, all at once, until `finish` checks that each is there once. */
export async function startMixedLoad(company) {
  const phones = [
    await company.hire(),
    await company.hire(),
    await company.hire(),
  ];
  const patient = await company.hire();
  const scanners = [];
  for (const employeeNumber of ['70', '71', '72', '73', '74'])
    scanners.push(await company.add({ employeeNumber, defaultShiftId: null }));
  const terminal = {
    name: 'Door',
    branchId: company.branch.id,
    serial: 'LOAD1',
    kind: 'zkteco',
  };
  await company.hr.call(terminalCalls.create, { body: terminal });
  const acknowledged = {
    punches: phones.map(() => []),
    requests: [],
    scans: 0,
  };
  let running = true;

  async function clock(phone, ids) {
    while (running) {
      const body = await untilAnswered(() =>
        phone.punchBody(ids.length % 2 ? 'out' : 'in'),
      );
      const answer = await untilAnswered(() =>
        phone.try(punchCalls.create, { body }),
      );
      expect(answer.body.id).toBe(body.id);
      ids.push(body.id);
      await sleep(20);
    }
  }

  async function askForLeave() {
    for (
      let date = '2027-03-02';
      running && acknowledged.requests.length < 150;
      date = addDays(date, 1)
    ) {
      if (isoWeekday(date) > 5) continue;
      const file = pdf();
      const { fileRef } = await untilAnswered(() =>
        patient.call(fileCalls.upload, { files: { file } }),
      );
      const body = {
        id: randomUUID(),
        type: 'sick',
        start: date,
        end: date,
        reason: 'Hospital check-up',
        attachmentRef: fileRef,
      };
      await untilAnswered(() => patient.call(requestCalls.create, { body }));
      acknowledged.requests.push({ id: body.id, fileRef, file });
      await sleep(80);
    }
  }

  async function scan() {
    // Each person's are 16 minutes apart, so that none merges, from midnight until before the test's 06:00.
    while (running && acknowledged.scans < 110) {
      const time = new Date(Math.floor(acknowledged.scans / 5) * 960_000)
        .toISOString()
        .slice(11, 19);
      const init = {
        method: 'POST',
        body: `7${acknowledged.scans % 5}\t2027-03-01 ${time}\t0\t1\n`,
      };
      const answer = await untilAnswered(async () => {
        const response = await fetch(
          `${company.hr.url}/iclock/cdata?SN=LOAD1&table=ATTLOG`,
          init,
        );
        return { status: response.status, text: await response.text() };
      });
      expect(answer.text).toMatch(/^OK: 1/);
      acknowledged.scans++;
      await sleep(100);
    }
  }

  const loops = Promise.all([
    ...phones.map((phone, n) => clock(phone, acknowledged.punches[n])),
    askForLeave(),
    scan(),
  ]);
  const punchCount = () => acknowledged.punches.flat().length;

  return {
    actors: [company.hr, patient, ...phones],
    /** Waits until more punches have been acknowledged. */
    async progress(count = 5) {
      for (const goal = punchCount() + count; punchCount() < goal;)
        await Promise.race([loops, sleep(5)]);
    },
    async finish() {
      running = false;
      await loops;
      for (const [n, phone] of phones.entries()) {
        const { punches } = await company.summary(phone);
        expect(punches.map(punch => punch.id).sort()).toEqual(
          acknowledged.punches[n].sort(),
        );
      }
      const { items } = await patient.call(requestCalls.list, {
        query: { limit: 500 },
      });
      expect(items.map(item => item.id).sort()).toEqual(
        acknowledged.requests.map(each => each.id).sort(),
      );
      for (const { fileRef, file } of acknowledged.requests) {
        expect(
          await patient.call(fileCalls.download, { params: { fileRef } }),
        ).toEqual(file);
      }
      const scanned = await Promise.all(
        scanners.map(each => company.summary(each)),
      );
      expect(scanned.flatMap(({ punches }) => punches)).toHaveLength(
        acknowledged.scans,
      );
      expect(
        Math.min(punchCount(), items.length, acknowledged.scans),
      ).toBeGreaterThan(0);
    },
  };
}
