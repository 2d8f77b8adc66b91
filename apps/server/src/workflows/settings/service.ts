import {
  NO_LEAVE_POLICY,
  type Company as Settings,
  type SettingsChange,
} from '@attendance/contract';
import {
  addDays,
  plannedAfter,
  replanned,
  spanOf,
  valueOn,
  withoutPlan,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { isDeepStrictEqual } from 'node:util';
import { rerouteWaiting } from '../../features/requests/routing';
import { changeCalendar } from '../../features/roster/calendar';
import { onwardFrom } from '../../features/roster/staff';
import { reconsiderHeldScans } from '../../features/terminals/reconsider';
import { audit, type Author } from '../../organisation/audit/audit';
import { reviseCompany } from '../../organisation/company/company';
import { updateCompany } from '../../organisation/company/queries';
import { EVERYONE, publish } from '../../organisation/events/publish';
import type { Database } from '../../platform/database/database';
import { conflict, orNotFound } from '../../platform/refusal';

const WEEK_PARTS = [['days']] as const;

export async function changeSettings(
  db: Database,
  author: Author,
  change: SettingsChange,
  now: Instant,
): Promise<Settings> {
  const changed = await changeCalendar(
    db,
    author.companyId,
    now,
    async (tx, before) => {
      const {
        workWeek,
        leavePolicy: policy,
        from: given,
        ...settings
      } = change;
      const changes = (key: keyof typeof settings): boolean =>
        settings[key] !== undefined && settings[key] !== before.settings[key];

      if (changes('cutoffDay') && before.locks.length > 0) {
        throw conflict(
          [
            'The cut-off day cannot change once a month is closed',
            'Tanggal tutup buku tidak dapat diubah setelah ada periode yang ditutup',
          ],
          'cutoffDay',
        );
      }
      const starts = spanOf([
        before.startsOn,
        settings.startsOn ?? before.startsOn,
      ]);
      const touched = changes('startsOn')
        ? [{ from: starts.from, to: addDays(starts.to, -1) }]
        : [];
      before.assertOpen(...touched);

      const from = before.changeDate(workWeek && given, now);
      const workWeeks = workWeek
        ? replanned(
            before.workWeeks,
            { days: workWeek },
            { from, today: before.today(now) },
            WEEK_PARTS,
          )
        : before.workWeeks;
      const newWeek = !isDeepStrictEqual(workWeeks, before.workWeeks);
      const leavePolicy =
        policy === null
          ? NO_LEAVE_POLICY
          : { ...before.settings.leavePolicy, ...policy };
      const company = await reviseCompany(tx, before.id, {
        ...settings,
        leavePolicy: JSON.stringify(leavePolicy),
        workWeeks: JSON.stringify(workWeeks),
      });

      if (changes('startsOn')) await reconsiderHeldScans(tx, company, now);
      if (changes('approvalLevels')) await rerouteWaiting(tx, company, now);
      await audit(tx, author, 'company.change', company.id, change, {
        before: {
          ...before.settings,
          ...before.settings.leavePolicy,
          workWeek: valueOn(before.workWeeks, from).days,
        },
        after: {
          ...settings,
          ...leavePolicy,
          ...(newWeek && { workWeek, from }),
        },
      });
      await publish(tx, company.id, 'company', [EVERYONE]);
      return newWeek ? [...touched, onwardFrom(from)] : touched;
    },
  );
  return changed.settingsAt(now);
}

export async function cancelWorkWeek(
  db: Database,
  author: Author,
  from: LocalDate,
  now: Instant,
): Promise<Settings> {
  const company = await changeCalendar(
    db,
    author.companyId,
    now,
    async (tx, before) => {
      const plan = orNotFound(
        plannedAfter(before.workWeeks, before.today(now)).find(
          each => each.from === from,
        ),
      );
      before.assertOpen(onwardFrom(from));
      const workWeeks = withoutPlan(before.workWeeks, from, WEEK_PARTS);
      await updateCompany(tx, before.id, {
        workWeeks: JSON.stringify(workWeeks),
      });
      await audit(
        tx,
        author,
        'company.change',
        before.id,
        {},
        {
          before: { workWeek: plan.days },
          after: { workWeek: valueOn(workWeeks, from).days, from },
        },
      );
      await publish(tx, before.id, 'company', [EVERYONE]);
      return [onwardFrom(from)];
    },
  );
  return company.settingsAt(now);
}
