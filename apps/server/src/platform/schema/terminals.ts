import type {
  NewCommand,
  PinState,
  TerminalLogCode,
} from '@attendance/contract';
import type { Hold, TerminalKind } from '@attendance/rules';
import type { Generated } from 'kysely';
import type { Bit, TableSpecs } from './columns';

interface OfTerminal {
  companyId: string;
  terminalId: string;
}

export interface TerminalTables {
  terminals: {
    id: string;
    companyId: string;
    branchId: string;
    name: string;
    serial: string;
    kind: TerminalKind;
    active: Bit;
    startsOn: string | null;
    /** The last part of its push path, for the kinds that have one. */
    secret: string;
    /** What its calls identify it by, on the whole server. Null while it is not in use. */
    callKey: string | null;
    createdAt: number;
    lastContactAt: number | null;
    lastScanAt: number | null;
    lastImportAt: number | null;
    clockWarningAt: number | null;
    /** Whether HR has been told of its present silence. */
    silenceTold: Bit;
    /** JSON: its branches by date, once it has been moved. */
    branches: string | null;
    /** While a kiosk waits to be paired: when its code lapses. */
    pairableUntil: number | null;
  };
  /** `address` is one address, or a trusted range in CIDR form. */
  terminalAddresses: OfTerminal & {
    address: string;
    trusted: Bit;
    seenAt: number;
  };
  terminalPins: OfTerminal & {
    pin: string;
    /** As the terminal writes it, which its commands must match. */
    spelling: string;
    name: string | null;
    privilege: number | null;
    /** JSON: the owners that HR chose, by date. Null until HR has. */
    owners: string | null;
    state: PinState;
    /** Its latest owner, chosen or matched. */
    employeeId: string | null;
    /** The dates of its scans, leaving out those from a wrong clock or from before the start. */
    firstScanOn: string | null;
    lastScanOn: string | null;
    removed: Bit;
    /** The import that added or last renamed it, and its name before that. */
    importNumber: number | null;
    earlierName: string | null;
  };
  scans: OfTerminal & {
    id: Generated<number>;
    branchId: string;
    pin: string;
    wallTime: string;
    at: number;
    /** Its instant came with it, so a mended zone leaves that alone. */
    zoned: Bit;
    status: string;
    verify: string;
    receivedAt: number;
    /** The address that sent it, for as long as that is not trusted. */
    address: string | null;
    ahead: Bit;
    /** A scan has either a hold or a punch. */
    hold: Hold | null;
    employeeId: string | null;
    punchId: string | null;
    /** The numbers of the imports that hold it, each between spaces. Null once the terminal itself has sent it. */
    imports: string | null;
    /** It is from a report that gives no seconds. */
    toTheMinute: Bit;
    /** JSON, on a kiosk's scan: the columns that the face check gave its punch. */
    selfie: string | null;
  };
  terminalImports: OfTerminal & {
    /** Short enough to stand in each of its scans. */
    id: Generated<number>;
    importId: string;
    digest: string;
    fileName: string;
    scans: number;
    added: number;
    fromDate: string | null;
    toDate: string | null;
    at: number;
  };
  terminalLog: OfTerminal & {
    id: Generated<number>;
    code: TerminalLogCode;
    text: string;
    receivedAt: number;
  };
  terminalCommands: OfTerminal & {
    id: Generated<number>;
    kind: NewCommand['kind'];
    subject: string;
    text: string;
    createdAt: number;
    /** When to hand it to the terminal next. Null once it has a result, or has been tried enough. */
    dueAt: number | null;
    tries: number;
    result: number | null;
  };
  /** Unregistered terminals belong to no company. */
  terminalCallers: {
    callKey: string;
    kind: TerminalKind;
    serial: string;
    address: string;
    lastContactAt: number;
  };
}

const ofTerminal = { companyId: 'text', terminalId: 'text' } as const;

export const terminalTables: TableSpecs = {
  terminals: {
    columns: {
      id: 'text',
      companyId: 'text',
      branchId: 'text',
      name: 'text',
      serial: 'text',
      kind: 'text',
      active: 'int',
      startsOn: 'text?',
      secret: 'text',
      callKey: 'text?',
      createdAt: 'instant',
      lastContactAt: 'instant?',
      lastScanAt: 'instant?',
      lastImportAt: 'instant?',
      clockWarningAt: 'instant?',
      silenceTold: 'int',
      branches: 'text?',
      pairableUntil: 'instant?',
    },
    primaryKey: ['id'],
    unique: [['callKey']],
    indexes: [['companyId', 'name', 'id']],
  },
  terminalAddresses: {
    columns: {
      ...ofTerminal,
      address: 'text',
      trusted: 'int',
      seenAt: 'instant',
    },
    primaryKey: ['terminalId', 'address'],
  },
  terminalPins: {
    columns: {
      ...ofTerminal,
      pin: 'text',
      spelling: 'text',
      name: 'text?',
      privilege: 'int?',
      owners: 'text?',
      state: 'text',
      employeeId: 'text?',
      firstScanOn: 'text?',
      lastScanOn: 'text?',
      removed: 'int',
      importNumber: 'int?',
      earlierName: 'text?',
    },
    primaryKey: ['terminalId', 'pin'],
    indexes: [['companyId', 'state']],
  },
  scans: {
    columns: {
      id: 'serial',
      ...ofTerminal,
      branchId: 'text',
      pin: 'text',
      wallTime: 'text',
      at: 'instant',
      status: 'text',
      verify: 'text',
      receivedAt: 'instant',
      address: 'text?',
      ahead: 'int',
      hold: 'text?',
      employeeId: 'text?',
      punchId: 'text?',
      imports: 'text?',
      toTheMinute: 'int',
      selfie: 'text?',
      zoned: 'int',
    },
    unique: [['terminalId', 'wallTime', 'pin']],
    sparseIndexes: [['hold', 'companyId', 'terminalId', 'pin', 'wallTime']],
  },
  terminalImports: {
    columns: {
      id: 'serial',
      importId: 'text',
      ...ofTerminal,
      digest: 'text',
      fileName: 'text',
      scans: 'int',
      added: 'int',
      fromDate: 'text?',
      toDate: 'text?',
      at: 'instant',
    },
    unique: [['terminalId', 'digest']],
    indexes: [['companyId', 'id']],
  },
  terminalLog: {
    columns: {
      id: 'serial',
      ...ofTerminal,
      code: 'text',
      text: 'text',
      receivedAt: 'instant',
    },
    unique: [['terminalId', 'code', 'text']],
  },
  terminalCommands: {
    columns: {
      id: 'serial',
      ...ofTerminal,
      kind: 'text',
      subject: 'text',
      text: 'text',
      createdAt: 'instant',
      dueAt: 'instant?',
      tries: 'int',
      result: 'int?',
    },
    indexes: [
      ['terminalId', 'id'],
      ['terminalId', 'dueAt'],
    ],
  },
  terminalCallers: {
    columns: {
      callKey: 'text',
      kind: 'text',
      serial: 'text',
      address: 'text',
      lastContactAt: 'instant',
    },
    primaryKey: ['callKey'],
  },
};
