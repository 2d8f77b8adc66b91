import type { Page, PinFilter, TerminalPin } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { mapPage } from '../../platform/database/paging';
import { groupBy } from '../../platform/database/prepared';
import { heldPins } from './held-queries';
import { activeNamesakes, pageOfPins } from './pin-queries';

export async function listPins(
  db: Db,
  company: Company,
  filter: PinFilter,
  now: Instant,
): Promise<Page<TerminalPin>> {
  const page = await pageOfPins(db, company.id, filter, company.today(now));
  if (page.items.length === 0) return { items: [], next: null };
  const nameKey = (name: string | null): string => name?.toLowerCase() ?? '';
  const namesakes = groupBy(
    await activeNamesakes(
      db,
      company.id,
      page.items.map(row => nameKey(row.name)),
    ),
    person => person.nameKey,
  );
  const held = groupBy(
    await heldPins(
      db,
      company.id,
      page.items.map(row => row.pin),
    ),
    row => row.pin,
  );
  return mapPage(
    page,
    ({
      terminalId,
      terminalName,
      pin,
      name,
      state,
      employeeId,
      fullName,
      lastScanOn,
      kind,
      removed,
    }) => {
      const [namesake, another] =
        (state === 'unknown' && namesakes.get(nameKey(name))) || [];
      return {
        terminalId,
        terminalName,
        pin,
        name,
        state,
        lastScanOn,
        removable: kind === 'zkteco' && !removed,
        employee: employeeId && fullName ? { id: employeeId, fullName } : null,
        suggestion:
          namesake && !another
            ? { id: namesake.id, fullName: namesake.fullName }
            : null,
        heldScans:
          held.get(pin)?.find(row => row.terminalId === terminalId)?.scans ?? 0,
      };
    },
  );
}
