import { kioskCalls, terminalCalls } from '@attendance/contract';

/** They take a kiosk's token, which the kiosk's own tests hold them to. */
export const open = Object.values(kioskCalls).map(
  ({ method, path }) => `${method} ${path}`,
);

export async function records({ hr, terminal }) {
  const { importId } = await hr.call(terminalCalls.import, {
    params: { id: terminal.id },
    files: { file: Buffer.from('9002\t2027-03-01 05:00:00') },
  });
  return { byField: { importId } };
}
