import {
  exportCalls,
  operationCalls,
  terminalCalls,
} from '@attendance/contract';
import { datesIn } from '@attendance/rules';
import { expect, test } from 'vitest';
import { setTime } from '../support';
import { installation } from '../support/command';

test(
  'an import that a kill cuts short is finished after the restart, before anyone reads the month',
  { timeout: 180_000 },
  async () => {
    setTime('2027-03-01 06:00');
    const { company, server, restart } = await installation();
    const { hr, branch } = company;
    const pins = Array.from({ length: 60 }, (_, index) => String(index + 1));
    for (const employeeNumber of pins) await company.add({ employeeNumber });
    const params = await hr.call(terminalCalls.create, {
      body: {
        name: 'Door',
        branchId: branch.id,
        serial: 'KILL1',
        kind: 'zkteco',
      },
    });
    const lines = datesIn({ from: '2027-03-01', to: '2027-03-31' }).flatMap(
      date =>
        pins.flatMap(pin =>
          ['08', '17'].map(
            hour => `${pin}\t${date} ${hour}:00:00\t1\t0\t1\t0\n`,
          ),
        ),
    );
    await server.kill('SIGTERM');
    setTime('2027-04-01 09:00');
    const importing = await restart();

    const answer = hr
      .try(terminalCalls.import, {
        params,
        files: { file: new File(lines, 'attlog.dat') },
      })
      .catch(() => 'cut short');
    while ((await hr.call(operationCalls.progress)).done === 0);
    await importing.kill();
    expect(await answer).toBe('cut short');

    setTime('2027-04-01 09:05');
    await restart();
    const { items } = await hr.call(exportCalls.download, {
      params: { month: '2027-03' },
      query: { format: 'json' },
    });
    expect(
      items.filter(item => item.employeeNumber).map(item => item.presentDays),
    ).toEqual(pins.map(() => 31));
  },
);
