import {
  blankRequest,
  connect,
  periodFrom,
  requestSchema,
  requestValuesOf,
} from '@attendance/client';
import axios, { AxiosError } from 'axios';
import { draftRemoved, draftSaved } from '../src/redux/drafts-slice';
import { store } from '../src/redux/store';
import { deleteDraft } from '../src/requesting/drafts';
import { sendDrafts } from '../src/requesting/send-drafts';

// Its restore timer would outlive the tests. The browser tests cover a restart.
jest.mock('redux-persist', () => ({
  persistReducer: (_, reducer) => reducer,
  persistStore() {},
}));

const zone = 'Asia/Jakarta';
const utc = (wib: string) => new Date(`2027-03-${wib}+07:00`).toISOString();
const reason = 'A family matter at home';

describe("the form's times", () => {
  const nightShift = {
    day: { firstIn: null },
    shift: { start: utc('01T22:00'), end: utc('02T06:00') },
  };
  const correction = (startTime, endTime, workDay?) =>
    periodFrom(
      { ...blankRequest('correction', '2027-03-01'), startTime, endTime },
      { zone, workDay },
    );

  it("put a night shift's out, and an arrival after midnight, on the next day", () => {
    expect(correction(null, '06:05', nightShift)).toMatchObject({
      inAt: null,
      outAt: utc('02T06:05'),
    });
    expect(correction('21:50', '23:30', nightShift)).toMatchObject({
      inAt: utc('01T21:50'),
      outAt: utc('01T23:30'),
    });
    expect(correction('00:20', '06:00', nightShift)).toMatchObject({
      inAt: utc('02T00:20'),
      outAt: utc('02T06:00'),
    });
  });

  it('stay on the work date when the shift is unknown, unless the out precedes the in', () => {
    expect(correction(null, '17:00').outAt).toBe(utc('01T17:00'));
    expect(correction('22:00', '06:00').outAt).toBe(utc('02T06:00'));
  });

  it('come back unchanged when a request is opened for editing', () => {
    const fields = {
      type: 'overtime',
      start: utc('01T20:00'),
      end: utc('02T00:30'),
      reason,
    };
    expect(
      requestSchema(() => ({ zone })).parse(requestValuesOf(fields, zone)),
    ).toEqual(fields);
  });

  it('get their errors beside their own inputs', () => {
    const { error } = requestSchema(() => ({ zone })).safeParse({
      ...blankRequest('overtime', '2027-03-01'),
      startTime: '17:00',
    });
    expect(error.issues.map(issue => issue.path[0])).toEqual([
      'endTime',
      'reason',
    ]);
  });
});

describe('sending drafts', () => {
  const fields = {
    type: 'annual',
    start: '2027-03-08',
    end: '2027-03-09',
    reason,
  };
  const drafts = () => store.getState().drafts.items;
  let request;

  beforeEach(() => {
    connect({
      baseUrl: () => 'https://hr.test.example',
      token: () => 'token',
      onSessionEnd() {},
    });
    request = jest.spyOn(axios, 'request');
    const read = store.getState;
    jest.spyOn(store, 'getState').mockImplementation(() => ({
      ...read(),
      session: { me: { id: 'eka' } },
    }));
    store.dispatch(
      draftSaved({
        id: 'draft',
        ownerId: 'eka',
        title: ['Leave', 'Cuti'],
        fields,
        file: null,
        refusal: null,
      }),
    );
  });

  afterEach(() => {
    store.dispatch(draftRemoved('draft'));
    jest.restoreAllMocks();
  });

  it("keeps a draft through no answer, a server fault and a gateway's own page", async () => {
    request
      .mockRejectedValueOnce(new AxiosError('Network Error'))
      .mockRejectedValueOnce(
        Object.assign(new AxiosError('Fault'), {
          response: { status: 503, data: '' },
        }),
      )
      .mockResolvedValueOnce({ data: '<html>Log in to the Wi-Fi</html>' });
    for (let attempt = 0; attempt < 3; attempt++) await sendDrafts();
    expect(request).toHaveBeenCalledTimes(3);
    expect(drafts()).toMatchObject([{ id: 'draft', refusal: null }]);
  });

  it('sends one copy when asked twice at once', async () => {
    request.mockResolvedValue({
      data: { ...fields, id: 'draft', revision: 1 },
    });
    await Promise.all([sendDrafts(), sendDrafts()]);
    expect(request).toHaveBeenCalledTimes(1);
    expect(drafts()).toEqual([]);
  });

  const answer = (status: string) => ({ data: { id: 'draft', status } });
  const calls = () =>
    request.mock.calls.map(
      ([{ method, url }]) => `${method} ${url.replace(/.*example/, '')}`,
    );

  it.each([
    ['pending', 'cancelled', 2],
    ['cancelled', 'cancelled', 1],
    ['approved', 'decided', 1],
  ])(
    'reports a deleted draft that is %s on the server as %s',
    async (status, outcome, count) => {
      request.mockResolvedValue(answer(status));
      deleteDraft(drafts()[0]);
      expect(await sendDrafts()).toEqual([outcome]);
      expect(calls()).toEqual(
        ['GET /requests/draft', 'POST /requests/draft/cancel'].slice(0, count),
      );
      expect(drafts()).toEqual([]);
    },
  );

  it('forgets a deleted draft only once the server itself says that it never came', async () => {
    const data = { code: 'not_found', message: 'Not found' };
    request
      .mockResolvedValueOnce({ data: '<html>Log in to the Wi-Fi</html>' })
      .mockRejectedValueOnce(
        new AxiosError('', '', {}, {}, { status: 404, data }),
      );
    deleteDraft(drafts()[0]);
    expect(await sendDrafts()).toEqual([]);
    expect(await sendDrafts()).toEqual(['deleted']);
    expect(drafts()).toEqual([]);
  });

  it('cancels a draft that is deleted while it is on its way', async () => {
    request
      .mockResolvedValue(answer('pending'))
      .mockImplementationOnce(async () => {
        deleteDraft(drafts()[0]);
        return { data: { ...fields, id: 'draft' } };
      });
    expect(await sendDrafts()).toEqual(['cancelled']);
    expect(calls().at(-1)).toBe('POST /requests/draft/cancel');
  });

  it.each([
    [0, 1, ['POST']],
    [1, 1, ['POST', 'PUT']],
    [2, 2, ['POST', 'PUT']],
    [1, 2, ['POST']],
  ])(
    'after %i edits of a draft that arrived unanswered and is at revision %i, sends %j',
    async (edits, revision, methods) => {
      store.dispatch(draftSaved({ ...drafts()[0], edits }));
      request.mockResolvedValue({
        data: { ...fields, end: '2027-03-08', id: 'draft', revision },
      });
      await sendDrafts();
      expect(
        request.mock.calls.map(([{ method, data }]) => [method, data.end]),
      ).toEqual(methods.map(method => [method, '2027-03-09']));
    },
  );
});
