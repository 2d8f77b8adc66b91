import { dialectOf, type Db } from '../database/database';
import { createTables } from '../schema/columns';
import { FORMAT_1_TABLES } from './format-1-tables';

export function toFormat1(tx: Db): Promise<void> {
  return createTables(tx, dialectOf(tx), FORMAT_1_TABLES);
}
