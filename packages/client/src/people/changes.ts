import {
  employmentCalls,
  type ChangeEffect,
  type Employee,
  type EmployeeChange,
} from '@attendance/contract';
import { call } from '../http';
import { i18n } from '../i18n';
import { dayCount } from '../requests';

const amount = (figure: keyof ChangeEffect['dropped'], count: number): string =>
  i18n.t(`people.effect.${figure}`, { count, value: dayCount(count) });

/** The figures that a change drops, as a list in words. It is empty when there are none. */
export function droppedWords(dropped: ChangeEffect['dropped']): string {
  return (['workedDays', 'absentDays', 'leaveDays', 'overtimeHours'] as const)
    .filter(figure => dropped[figure] > 0)
    .map(figure => amount(figure, dropped[figure]))
    .join(', ');
}

/** What to ask before a change is saved, if it alters days that already count. */
export async function changeQuestion(
  { id, fullName: name }: Employee,
  change: EmployeeChange,
): Promise<string | undefined> {
  const effect = await call(employmentCalls.preview, {
    params: { id },
    body: change,
  });
  const { recountedDays, addedAbsences } = effect;
  const figures = droppedWords(effect.dropped);
  const sentences = [
    recountedDays > 0 &&
      i18n.t('people.effect.recounts', {
        name,
        days: amount('workedDays', recountedDays),
      }),
    figures && i18n.t('people.effect.drops', { name, figures }),
    addedAbsences > 0 &&
      i18n.t('people.effect.adds', {
        name,
        days: amount('absentDays', addedAbsences),
      }),
    addedAbsences > 0 &&
      change.leaveDate !== undefined &&
      i18n.t('people.effect.rehireInstead'),
  ];
  return sentences.filter(Boolean).join('\n\n') || undefined;
}

/** What tells a person from a namesake. */
export function identityOf({
  employeeNumber,
  email,
  jobTitle,
  branchName,
}: Employee): string {
  return [employeeNumber ?? email, jobTitle, branchName]
    .filter(Boolean)
    .join(' · ');
}
