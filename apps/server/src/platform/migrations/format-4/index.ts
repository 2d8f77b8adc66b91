import type { Db } from '../../database/database';
import { clocking } from './clocking';
import { days } from './days';
import { months } from './months';
import { people } from './people';
import { requests } from './requests';
import { roster } from './roster';
import { terminals } from './terminals';
import { operations } from './operations';

const PARTS = [
  operations,
  people,
  roster,
  requests,
  clocking,
  terminals,
  days,
  months,
];

export async function toFormat4(tx: Db): Promise<void> {
  for (const step of PARTS.flat()) await step(tx);
}
