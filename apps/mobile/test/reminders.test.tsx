import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { preferencesChanged } from '../src/redux/preferences-slice';
import { store } from '../src/redux/store';
import { remindersFor } from '../src/scheduling/reminders';
import { useReminders } from '../src/scheduling/useReminders';
import { on } from './support/platform';

const mockPhone = { waiting: new Map(), allowed: true, exactAlarms: true };
const mockServer = { days: undefined, today: undefined };

// notifee's own JavaScript, with its checks, runs over a stand-in for its native module.
jest.mock('@notifee/react-native', () => {
  const { NativeModules, Platform } = require('react-native');
  const cancel = async ids => ids.forEach(id => mockPhone.waiting.delete(id));
  const settings = async () => ({
    authorizationStatus: Number(mockPhone.allowed),
    android: { alarm: Number(mockPhone.exactAlarms) },
  });
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: settings,
    requestPermission: settings,
    createChannel: async () => undefined,
    cancelDisplayedNotifications: async () => undefined,
    getTriggerNotificationIds: async () => [...mockPhone.waiting.keys()],
    cancelAllNotificationsWithIds: cancel,
    cancelTriggerNotificationsWithIds: cancel,
    async createTriggerNotification(
      { id, title },
      { timestamp, alarmManager },
    ) {
      // As NotifeeAlarmManager does with an exact alarm that it may not set.
      const dropped =
        Platform.OS === 'android' &&
        alarmManager.type >= 2 &&
        !mockPhone.exactAlarms;
      if (!dropped) mockPhone.waiting.set(id, { title, timestamp });
    },
  };
  return jest.requireActual('@notifee/react-native');
});
jest.mock('../src/scheduling/useSchedule', () => ({
  useComingDays: () => mockServer.days,
}));
jest.mock('../src/clocking/useToday', () => ({
  useToday: () => ({ data: mockServer.today }),
}));

const at = (time: string) => `2027-03-${time.replace(' ', 'T')}:00+07:00`;
const wall = (instant: number) =>
  new Date(instant + 7 * 3600_000).toISOString().slice(8, 16).replace('T', ' ');
const day = (...times: [string, string][]) => ({
  date: at(times[0][0]).slice(0, 10),
  shift: { name: 'Pagi' },
  branch: { timeZone: 'Asia/Jakarta' },
  clockTimes: times.map(([start, end]) => ({
    inAt: at(start),
    outAt: at(end),
  })),
});
const punch = (type: string, time: string) => ({
  type,
  workDate: '2027-03-01',
  deviceTime: at(time),
});
const waiting = () =>
  [...mockPhone.waiting.values()]
    .map(({ timestamp }) => wall(timestamp))
    .sort();
const settle = () => act(() => new Promise(resolve => setTimeout(resolve, 0)));

const [MONDAY, TUESDAY] = [
  day(['01 08:00', '01 17:00']),
  day(['02 22:00', '03 06:00']),
];

async function openApp() {
  const app = renderHook(useReminders, {
    wrapper: props => <Provider store={store} {...props} />,
  });
  await settle();
  return {
    ...app,
    async hear(news) {
      Object.assign(mockServer, news);
      app.rerender({});
      await settle();
    },
  };
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(at('01 06:00')));
  Object.assign(mockPhone, {
    waiting: new Map(),
    allowed: true,
    exactAlarms: true,
  });
  Object.assign(mockServer, {
    days: [MONDAY, TUESDAY],
    today: { lastPunch: null },
  });
  store.dispatch(preferencesChanged({ remindersOff: false }));
});

test('reminders wait around each shift, and a punch, leave or a changed roster takes them back', async () => {
  const app = await openApp();
  expect(waiting()).toEqual(['01 07:45', '01 17:15', '02 21:45', '03 06:15']);
  expect([...mockPhone.waiting.values()][0].title).toBe(
    'Pagi starts at 08:00 WIB',
  );
  await app.hear({ today: { lastPunch: punch('in', '01 06:00') } });
  expect(waiting()).toEqual(['01 17:15', '02 21:45', '03 06:15']);
  await app.hear({ days: [MONDAY, day(['02 14:00', '02 22:00'])] });
  expect(waiting()).toEqual(['01 17:15', '02 13:45', '02 22:15']);
  await app.hear({
    days: [MONDAY, { ...TUESDAY, clockTimes: [] }],
    today: { lastPunch: punch('out', '01 17:00') },
  });
  expect(waiting()).toEqual([]);
});

test('they outlast a closed app and an offline start, but not signing out', async () => {
  const state = store.getState();
  const signedIn = jest
    .spyOn(store, 'getState')
    .mockReturnValue({ ...state, session: { me: {} } });
  (await openApp()).unmount();
  mockServer.today = undefined;
  const offline = await openApp();
  expect(waiting()).toHaveLength(4);
  signedIn.mockRestore();
  offline.unmount();
  await settle();
  expect(waiting()).toEqual([]);
});

test('they can be turned off', async () => {
  await openApp();
  act(() => void store.dispatch(preferencesChanged({ remindersOff: true })));
  await settle();
  expect(waiting()).toEqual([]);
});

on('android', () =>
  test('they are set also where exact alarms are not allowed', async () => {
    mockPhone.exactAlarms = false;
    await openApp();
    expect(waiting()).toHaveLength(4);
  }),
);

test('the out for a clocked break leaves the reminders of the second half', () => {
  const split = [day(['01 10:00', '01 14:00'], ['01 17:00', '01 21:00'])];
  const after = (last, now: string) =>
    remindersFor(split, last, Date.parse(at(now))).map(reminder =>
      wall(reminder.at),
    );
  expect(after(punch('out', '01 14:02'), '01 14:02')).toEqual([
    '01 16:45',
    '01 21:15',
  ]);
  expect(after(punch('out', '01 21:01'), '01 21:01')).toEqual([]);
});
