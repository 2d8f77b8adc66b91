import {
  blankRequest,
  entryOutcomeWords,
  periodFrom,
  requestSchema,
  useLanguage,
  useRead,
  useNewId,
  useSchemaForm,
  useWrite,
  type WallClock,
} from '@attendance/client';
import {
  REQUEST_TITLES,
  fileCalls,
  requestCalls,
  say,
  teamRequestCalls,
  type WorkDay,
} from '@attendance/contract';
import {
  ASKABLE_TYPES,
  REQUEST_RULES,
  type LocalDate,
  type RequestType,
} from '@attendance/rules';
import { FileInput } from '@mantine/core';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormDialog,
  SelectField,
  TextAreaField,
  showDone,
  useFormat,
  useMe,
} from '../../kit';
import { EntryPreviewNote } from './EntryPreviewNote';
import { PeoplePicker, type Chosen } from './PeoplePicker';
import { PeriodFields } from './PeriodFields';

interface Props {
  /** Left out, the form asks for them. */
  people?: Chosen[];
  type?: RequestType;
  date?: LocalDate;
  onClose(): void;
}

/** Enters one request for each of some people. */
export function EntryDialog({
  people: given,
  type = 'annual',
  date,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { today } = useFormat();
  const { timeZone } = useMe();
  const id = useNewId();
  const [people, setPeople] = useState(given ?? []);
  const employeeIds = people.map(person => person.id);
  const [first] = people;

  const clockOf = (workDay?: WorkDay): WallClock => ({
    zone: workDay?.day.timeZone ?? timeZone,
    workDay,
  });
  const clock = useRef(clockOf());
  const form = useSchemaForm(
    requestSchema(() => clock.current),
    blankRequest(type, date ?? today),
  );
  const values = form.watch();
  // Typed times follow the shift and the zone of the first person.
  const workDay = useRead(
    requestCalls.workDay,
    { params: { date: values.date }, query: { employeeId: first?.id } },
    { enabled: Boolean(first && values.date) },
  );
  clock.current = clockOf(workDay.data);
  const period = periodFrom(values, clock.current);
  const ready = period && first && !workDay.isLoading;
  const preview = useRead(
    teamRequestCalls.preview,
    {
      body: {
        ...(period ?? { type: 'annual', start: today, end: today }),
        employeeIds,
      },
    },
    { enabled: Boolean(ready) && !form.formState.isSubmitting, staleTime: 0 },
  );

  const [file, setFile] = useState<File | null>(null);
  const upload = useWrite(fileCalls.upload);
  const enter = useWrite(teamRequestCalls.enter, {
    onSuccess: ({ items }) => showDone(entryOutcomeWords(items)),
  });

  async function save(): Promise<unknown> {
    // The date may have changed a moment ago, and its shift decides which day a time is on.
    const { data } = workDay.data
      ? workDay
      : await workDay.refetch({ throwOnError: true });
    const fields = requestSchema(() => clockOf(data)).parse(form.getValues());
    const stored = file && (await upload.mutateAsync({ files: { file } }));
    const attachmentRef = stored?.fileRef;
    return enter.mutateAsync({
      body: { ...fields, id, employeeIds, attachmentRef },
    });
  }

  const types = ASKABLE_TYPES.filter(
    each =>
      each === values.type ||
      people.length <= 1 ||
      REQUEST_RULES[each].sends !== 'colleague',
  );
  const needsFile = preview.data?.items.some(item => item.attachmentRequired);
  return (
    <FormDialog
      title={
        given?.length === 1
          ? t('requests.entry.forOne', { name: given[0]?.fullName })
          : t('requests.entry.action')
      }
      size="lg"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      {given?.length !== 1 && (
        <PeoplePicker
          value={people}
          onChange={setPeople}
          error={
            form.formState.isSubmitted &&
            !first &&
            t('requests.entry.choosePeople')
          }
        />
      )}
      <SelectField
        form={form}
        name="type"
        label={t('requests.type')}
        data={types.map(value => ({
          value,
          label: say(REQUEST_TITLES[value], language),
        }))}
      />
      <PeriodFields form={form} clock={clock.current} person={first} />
      {ready && (
        <EntryPreviewNote
          period={period}
          zone={clock.current.zone}
          preview={preview}
          onLeaveOut={ids =>
            setPeople(people.filter(person => !ids.includes(person.id)))
          }
        />
      )}
      <TextAreaField
        form={form}
        name="reason"
        rows={2}
        label={t('common.reason')}
        description={t('requests.form.reasonHint')}
      />
      <FileInput
        clearable
        accept="image/jpeg,image/png,image/webp,application/pdf"
        label={t(`requests.attachment.${needsFile ? 'required' : 'optional'}`)}
        placeholder={t('requests.attachment.hint')}
        clearButtonProps={{ 'aria-label': t('requests.attachment.remove') }}
        value={file}
        onChange={setFile}
      />
    </FormDialog>
  );
}
