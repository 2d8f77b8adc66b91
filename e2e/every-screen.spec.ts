import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, expectAccessible, test, type Phone } from './support';

/** A button to tap, or anything else to do. */
type Action = string | RegExp | ((phone: Phone) => Promise<unknown>);
/** A screen, how it is opened, and the screens that open from it. */
type Stop = [screen: string, open: Action, further?: Stop[]];

async function uploadAndOpenDocument(phone: Phone) {
  const buffer = await sharp({
    create: { width: 86, height: 54, channels: 3, background: 'skyblue' },
  })
    .png()
    .toBuffer();
  await phone.page.getByRole('tab', { name: 'Documents' }).click();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Add photo');
  await (
    await chooser
  ).setFiles({ name: 'KTP.png', mimeType: 'image/png', buffer });
  await phone.tap('Upload');
  await phone.tap(/^KTP/);
}

async function clockWithMockLocation(phone: Phone) {
  await phone.setDevice({ mocked: true });
  await phone.tap('My current location');
  await expect(phone.text('Mock location')).toBeVisible();
  await phone.tap('Clock In');
}

const EMPLOYEE: Stop[] = [
  [
    'Home',
    'Home',
    [
      ['Notices', /^Notices/],
      ['HelpChat', /^Help chat/],
      ['Schedule', /^Next seven days/],
      ['LeaveBalance', /^Leave balance/],
      [
        'Clock',
        'Clock In',
        [
          ['Selfie', 'Clock In'],
          ['BlockedPunch', clockWithMockLocation],
        ],
      ],
    ],
  ],
  ['Requests', 'Requests', [['NewRequest', 'New request']]],
  ['Summary', 'Summary'],
  [
    'Profile',
    'Profile',
    [
      ['FaceEnrolment', /^Face for selfie/],
      ['PasswordChange', 'Change password'],
      ['Privacy', 'Privacy'],
      ['Document', uploadAndOpenDocument],
    ],
  ],
];

const HR: Stop[] = [
  [
    'Home',
    'Home',
    [
      [
        'Approvals',
        /^Approvals/,
        [
          ['RequestDetail', / Level \d of/],
          ['TeamRequest', 'Enter for others'],
        ],
      ],
      ['TeamToday', /^Team today/, [['MemberSummary', /^Agus/]]],
      [
        'Admin',
        /^Admin/,
        [
          ['FlaggedPunches', /^Flagged punches/],
          ['RequestsAdmin', /^Requests and leave/],
          ['HelpInbox', /^Help inbox/],
          ['DeletionRequests', /^Deletion requests/],
          ['Employees', /^Employees/, [['EmployeeForm', /^Agus/]]],
          ['Branches', /^Branches/, [['BranchForm', /^Jakarta/]]],
          ['Shifts', /^Shifts/],
          [
            'Terminals',
            /^Terminals/,
            [
              ['TerminalForm', 'Add terminal'],
              ['TerminalPins', /^PINs/],
              ['HeldScans', /^Held scans/],
              [
                'TerminalDetail',
                /^Pintu depan Menteng/,
                [
                  ['TerminalCommands', /^Commands/],
                  ['TerminalLog', /^Log/],
                ],
              ],
            ],
          ],
          ['CompanySettings', /^Company settings/],
          ['MonthClose', /^Month close/],
        ],
      ],
    ],
  ],
];

/** These pass axe in the specs of sign-in, self-service and the phone's requests. */
const SEEN_ELSEWHERE = [
  'Entry',
  'Slip',
  'SignIn',
  'Activation',
  'PermissionPrimer',
];
const TABS = ['Home', 'Requests', 'Summary', 'Profile'];

async function tour(phone: Phone, stops: Stop[]) {
  const { page } = phone;
  const inFront = () =>
    page.getByRole('heading').or(page.getByRole('button')).allInnerTexts();
  for (const [screen, open, further = []] of stops) {
    await test.step(screen, async () => {
      const before = await inFront();
      await (typeof open === 'function'
        ? open(phone)
        : phone.button(open).first().click());
      if (screen !== 'Home') await expect.poll(inFront).not.toEqual(before);
      await expect(
        page.getByRole('progressbar', { name: 'Loading' }),
      ).toHaveCount(0);
      await expect(
        phone.text(
          /^(This could not be loaded|Not found|You do not have access)/,
        ),
      ).toHaveCount(0);
      // The curved bar draws one pixel past the edge.
      expect(
        await page.evaluate(() => document.documentElement.scrollWidth),
      ).toBeLessThanOrEqual(361);
      await expectAccessible(page);
      if (process.env.SCREENSHOTS) {
        await page.screenshot({
          path: join(
            process.env.SCREENSHOTS,
            `${test.info().title.replace(/\W+/g, '-')}-${screen}.png`,
          ),
        });
      }
      await tour(phone, further);
      if (!TABS.includes(screen)) await phone.tap('Back');
    });
  }
}

test.use({ demo: true, now: '2027-03-17 07:55' });

for (const theme of ['dark', 'light'] as const) {
  for (const [name, stops] of [
    ['Sari', EMPLOYEE],
    ['Dewi', HR],
  ] as const) {
    test(`${name}'s ${theme} screens pass axe at 360 x 640`, async ({
      newPhone,
    }) => {
      test.slow();
      const phone = await newPhone({ viewport: { width: 360, height: 640 } });
      await phone.open({ theme, biometric: 'none' });
      await phone.tap(new RegExp(`^${name}`));
      await tour(phone, stops);
    });
  }
}

test('the tour leaves out no screen', () => {
  const folder = join(import.meta.dirname, '../apps/mobile/src/navigation');
  const source = readdirSync(folder)
    .map(file => readFileSync(join(folder, file), 'utf8'))
    .join('\n');
  const declared = [
    ...source.matchAll(
      /\b([A-Z]\w+): \w+Screen\b|name="(\w+)"\s+component=\{\w+Screen\}/g,
    ),
  ].map(match => match[1] ?? match[2]);
  const named = (stops: Stop[]) =>
    stops.flatMap(([screen, , further = []]) => [screen, ...named(further)]);
  expect(new Set([...named([...EMPLOYEE, ...HR]), ...SEEN_ELSEWHERE])).toEqual(
    new Set([...declared, ...TABS]),
  );
});
