import { monthCalls } from '@attendance/contract';
import { newScanner } from '../months/payroll';
import { enter } from '../requests/team';
import { newCompany, setTime } from '../support';

/** Sari, who is employee 7, and a terminal. The clock stands a few days after March. */
export async function oneWorker(server, shift: 'day' | 'night' = 'day') {
  const company = await newCompany(server);
  const { hr } = company;
  const sari = await company.hire({
    employeeNumber: '7',
    defaultShiftId: company[shift].id,
  });
  const push = await newScanner(company);
  setTime('2027-04-05 09:00');
  return {
    ...company,
    sari,
    /** `scan('03-01 08:00 17:00', '03-02 07:55')`. */
    scan: (...days: string[]) =>
      push(
        '7',
        ...days.flatMap(day =>
          day
            .split(' ')
            .slice(1)
            .map(time => `${day.slice(0, 5)} ${time}`),
        ),
      ),
    grant: fields => enter(hr, [sari], fields),
    dayOf: async (date: string) =>
      (await company.summary(sari)).days.find(
        day => day.date === `2027-${date}`,
      ),
    unsettled: async () =>
      (
        await hr.call(monthCalls.checklist, { params: { month: '2027-03' } })
      ).unsettled.map(group => group.kind),
  };
}
