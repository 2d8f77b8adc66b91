import { dialectOf, type Db } from '../../database/database';
import { createTables } from '../../schema/columns';
import { addColumns, rewriteRows, type Step } from '../changes';

const COLORS = [
  'teal',
  'orange',
  'indigo',
  'pink',
  'cyan',
  'lime',
  'grape',
  'yellow',
];
const NO_LEAVE_POLICY =
  '{"waitingMonths":0,"prorate":false,"carryOverDays":0,"carryOverUntil":null}';
const CLOSED_ON_HOLIDAYS = '[{"works":false,"from":"0000-01-01"}]';

async function extendShifts(tx: Db): Promise<void> {
  await addColumns(tx, 'shifts', {
    code: 'text?',
    color: ['text', 'teal'],
    active: ['int', 1],
  });
  const coloured = new Map<string, number>();
  await rewriteRows<{ id: string; companyId: string; times: string }>(
    tx,
    'shifts',
    ['id'],
    ({ companyId, times }) => {
      const count = coloured.get(companyId) ?? 0;
      coloured.set(companyId, count + 1);
      const history = (JSON.parse(times) as object[]).map(entry => ({
        ...entry,
        break: null,
        weekdays: {},
      }));
      return {
        color: COLORS[count % COLORS.length] ?? null,
        times: JSON.stringify(history),
      };
    },
  );
}

async function extendSettings(tx: Db): Promise<void> {
  await addColumns(tx, 'companies', { leavePolicy: ['text', NO_LEAVE_POLICY] });
  await addColumns(tx, 'branches', {
    holidayWork: ['text', CLOSED_ON_HOLIDAYS],
  });
}

function addLendingsAndRotations(tx: Db): Promise<void> {
  return createTables(tx, dialectOf(tx), {
    lendings: {
      columns: {
        companyId: 'text',
        employeeId: 'text',
        date: 'text',
        branchId: 'text',
      },
      primaryKey: ['employeeId', 'date'],
      indexes: [['companyId', 'date']],
    },
    rotations: {
      columns: {
        id: 'text',
        companyId: 'text',
        name: 'text',
        fromDate: 'text',
        toDate: 'text',
        steps: 'text',
        crews: 'text',
        offsetDays: 'int?',
        keepHolidays: 'int',
        savedBy: 'text',
      },
      primaryKey: ['id'],
      indexes: [['companyId']],
    },
  });
}

export const roster: Step[] = [
  extendSettings,
  extendShifts,
  addLendingsAndRotations,
];
