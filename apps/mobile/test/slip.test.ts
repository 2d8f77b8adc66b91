import { slipLink } from '@attendance/client';
import { appLink, slipIn } from '../src/session/slip';

const slip = { server: 'https://hr.test:8443', login: 'sari+toko@toko.test' };

test("a slip's address and login survive both of its links", () => {
  expect(slipIn(slipLink(slip.server, slip.login))).toEqual(slip);
  expect(slipIn(appLink(slip))).toEqual(slip);
});

test.each([
  '',
  'https://hr.test/me/',
  'hadir://activate?login=sari%40toko.test',
  'hadir://activate?server=%E0%A4%A&login=%',
  appLink({ ...slip, server: 'http://hr.test' }),
  appLink({ ...slip, server: 'https://hr.test@elsewhere.test' }),
])('"%s" is no slip', link => {
  expect(slipIn(link)).toBeUndefined();
});
