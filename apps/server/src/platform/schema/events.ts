import type { Topic } from '@attendance/contract';
import type { Generated } from 'kysely';
import type { Bit, TableSpecs } from './columns';

export interface EventTables {
  events: {
    id: Generated<number>;
    companyId: string;
    topic: Topic;
    /** Who hears it, joined by spaces: employee ids, a session's hash, `hr` or `everyone`. */
    audience: string;
    /** JSON. */
    data: string;
    at: number;
  };
  notices: {
    id: string;
    companyId: string;
    employeeId: string;
    code: string;
    /** JSON. */
    values: string;
    /** JSON. */
    link: string | null;
    at: number;
    read: Bit;
  };
}

export const eventTables: TableSpecs = {
  events: {
    columns: {
      id: 'serial',
      companyId: 'text',
      topic: 'text',
      audience: 'text',
      data: 'text',
      at: 'instant',
    },
  },
  notices: {
    columns: {
      id: 'text',
      companyId: 'text',
      employeeId: 'text',
      code: 'text',
      values: 'text',
      link: 'text?',
      at: 'instant',
      read: 'int',
    },
    primaryKey: ['id'],
    indexes: [['employeeId', 'at', 'id'], ['employeeId', 'read'], ['at']],
  },
};
