import { saying } from '@attendance/contract';
import { z } from 'zod';

const ADDRESS = /^https?:\/\/([\w-]+(\.[\w-]+)*)(:\d{1,5})?(\/[\w./~-]*)?$/i;
/** The developer's own computer, also as an Android emulator names it. */
const OWN_MACHINE = /^http:\/\/(localhost|127\.0\.0\.1|10\.0\.2\.2)([:/]|$)/i;

/** People leave out the scheme, or paste a link to one of the server's pages. */
function tidy(typed: string): string {
  const address = typed.includes('://') ? typed : `https://${typed}`;
  return address
    .replace(/([^/])\/(?:office|me)(\/.*)?$/, '$1')
    .replace(/\/+$/, '');
}

export const ServerFields = z.object({
  address: z
    .string()
    .trim()
    .max(300)
    .overwrite(tidy)
    .refine(
      address => ADDRESS.test(address),
      saying([
        'Write an address such as absen.company.co.id',
        'Tulis alamat seperti absen.perusahaan.co.id',
      ]),
    )
    .refine(
      address => /^https:/i.test(address) || OWN_MACHINE.test(address),
      saying([
        'Use an https:// address, so that your password stays private',
        'Gunakan alamat https:// agar kata sandi Anda tetap rahasia',
      ]),
    ),
});
