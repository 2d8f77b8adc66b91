import {
  BranchFields,
  Id,
  companyCalls,
  type Branch,
  type Company,
  type SettingsChange,
} from '@attendance/contract';
import {
  addDays,
  spanOf,
  zoneLabel,
  zonesAt,
  type LocalDate,
  type Zone,
} from '@attendance/rules';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm } from '../forms';
import { useWrite } from '../hooks';
import { TRANSFER_TIMEOUT_MS } from '../http';
import { i18n } from '../i18n';
import { newId } from '../new-id';
import {
  differences,
  paragraphs,
  recountQuestion,
  type Editor,
} from './editor';

const BranchForm = BranchFields.extend({ id: Id });
type BranchValues = z.output<typeof BranchForm>;

/** Says so where a branch's zone is not one that its longitude can have. */
export function zoneMisfitText({
  lng,
  timeZone,
}: Pick<Branch, 'lng' | 'timeZone'>): string | undefined {
  const zones = zonesAt(lng);
  if (zones.includes(timeZone)) return undefined;
  if (zones.length === 0)
    return i18n.t('roster.branch.abroad', { longitude: lng });
  return i18n.t('roster.branch.wrongZone', {
    longitude: lng,
    zone: zoneLabel(timeZone),
    fitting: zones.map(zoneLabel).join('/'),
  });
}

/** Adds a branch, whose zone follows its longitude, or changes the given one. */
export function useBranchEditor(
  branch: Branch | undefined,
  timeZone: Zone,
  onSuccess: () => void,
  name = '',
): Editor<BranchValues, BranchValues> {
  const form = useSchemaForm(
    BranchForm,
    branch ?? {
      id: newId(),
      name,
      radiusM: 100,
      timeZone,
      active: true,
      worksOnHolidays: false,
    },
  );
  const create = useWrite(companyCalls.createBranch, { onSuccess });
  const update = useWrite(companyCalls.updateBranch, {
    onSuccess,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  const lng = useWatch({ control: form.control, name: 'lng' });
  useEffect(() => {
    const zones = zonesAt(lng);
    if (!branch && zones[0] && !zones.includes(form.getValues('timeZone')))
      form.setValue('timeZone', zones[0]);
  }, [branch, form, lng]);
  return {
    form,
    async question(values) {
      const changed = differences(branch ?? {}, values);
      return paragraphs(
        ('lng' in changed || 'timeZone' in changed) && zoneMisfitText(values),
        branch &&
          changed.timeZone &&
          (await recountQuestion({ from: '1900-01-01', branchId: branch.id })),
      );
    },
    onSubmit: body =>
      branch
        ? update.mutateAsync({
            params: { id: branch.id },
            body: differences(branch, body),
          })
        : create.mutateAsync({ body }),
  };
}

/** What to ask before a new work week or first day recounts what was worked. */
export async function settingsQuestion(
  company: Company,
  { workWeek, from, startsOn }: SettingsChange,
  today: LocalDate,
): Promise<string | undefined> {
  const moved = startsOn && spanOf([startsOn, company.startsOn]);
  if (workWeek)
    return recountQuestion({
      from: spanOf([from ?? today, ...(moved ? [moved.from] : [])]).from,
    });
  return moved
    ? recountQuestion({ from: moved.from, to: addDays(moved.to, -1) })
    : undefined;
}
