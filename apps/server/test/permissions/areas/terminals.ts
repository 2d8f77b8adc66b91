import { terminalCalls } from '@attendance/contract';

export async function records({ hr, terminal }) {
  const { importId } = await hr.call(terminalCalls.import, {
    params: { id: terminal.id },
    files: { file: Buffer.from('9002\t2027-03-01 05:00:00') },
  });
  return { byField: { importId } };
}
