import {
  DateText,
  TerminalFields,
  terminalCalls,
  type TerminalDetail,
} from '@attendance/contract';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm } from '../forms';
import { call, type CallError } from '../http';
import { useNewId } from '../new-id';

const TerminalForm = TerminalFields.extend({ from: DateText.nullable() });
type Values = z.output<typeof TerminalForm>;

interface TerminalEditor {
  form: UseFormReturn<z.input<typeof TerminalForm>, unknown, Values>;
  /** HR then says whether that is a move or a mend. */
  changesBranch: boolean;
  save: UseMutationResult<TerminalDetail, CallError, Values>;
}

/** Adds a terminal, or with `id` sends what was changed. */
export function useTerminalForm(
  id: string | undefined,
  known: Partial<TerminalFields> = {},
  onSaved: (terminal: TerminalDetail) => unknown,
): TerminalEditor {
  const queries = useQueryClient();
  const { name = '', branchId = '', kind = 'zkteco' } = known;
  const { startsOn = null, active = true } = known;
  const addedId = useNewId();
  const { serial = kind === 'kiosk' ? `KIOSK-${addedId.slice(0, 8)}` : '' } =
    known;
  const [initial] = useState<Values>({
    name,
    branchId,
    serial,
    kind,
    startsOn,
    active,
    from: null,
  });
  const form = useSchemaForm(TerminalForm, initial);
  const chosen = useWatch({ control: form.control, name: 'branchId' });
  const save: TerminalEditor['save'] = useMutation({
    mutationFn: values => {
      const changed = Object.entries(values).filter(
        ([field, value]) => value !== initial[field as keyof Values],
      );
      return id
        ? call(terminalCalls.update, {
            params: { id },
            body: Object.fromEntries(changed),
          })
        : call(terminalCalls.create, { body: { ...values, id: addedId } });
    },
    onSuccess: saved => void onSaved(saved),
    onSettled: () => queries.invalidateQueries(),
  });
  return {
    form,
    changesBranch: id !== undefined && chosen !== initial.branchId,
    save,
  };
}
