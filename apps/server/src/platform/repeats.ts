import { conflict } from './refusal';

/** Whether a create was made before. An id that another person's record has is refused. */
export function isRepeat<Stored extends { employeeId: string }>(
  stored: Stored | undefined,
  employeeId: string,
): stored is Stored {
  if (stored && stored.employeeId !== employeeId) throw idInUse();
  return stored !== undefined;
}

export function idInUse(): Error {
  return conflict(['This id is already in use', 'Id ini sudah dipakai'], 'id');
}
