import { accountCalls, peopleCalls, punchCalls } from '@attendance/contract';
import { describe, expect, test, vi } from 'vitest';
import {
  Actor,
  PASSWORD,
  newCompany,
  serverForFile,
  setTime,
} from '../support';

const server = serverForFile();
const codeOf = async actor => (await actor.try(peopleCalls.profile)).body.code;

describe('a phone session', () => {
  test('ends with other_device, on its stream and its next call, when another phone signs in', async () => {
    const first = await (await newCompany(server)).hire();
    const stream = await first.listen();
    const second = await new Actor(server.url).signIn(first.employee.email);

    expect(await stream.next('session')).toEqual({ code: 'other_device' });
    expect(await stream.next('anything')).toBeUndefined();
    expect(await first.try(punchCalls.today)).toMatchObject({
      status: 401,
      body: { code: 'other_device', message: 'Signed in on another device' },
    });
    expect((await first.fetch('/events')).status).toBe(401);
    expect((await second.call(peopleCalls.profile)).activeDeviceId).toBe(
      second.deviceId,
    );
  });

  test('is held by exactly one of several phones that sign in at once', async () => {
    const { email } = (await (await newCompany(server)).hire()).employee;
    const phones = await Promise.all(
      [1, 2, 3, 4].map(() => new Actor(server.url).signIn(email)),
    );
    const codes = await Promise.all(phones.map(codeOf));
    expect(codes.filter(code => code === 'other_device')).toHaveLength(3);
  });

  test('ends after 90 days unused, and lasts while it is used', async () => {
    const { hire } = await newCompany(server);
    const [busy, idle] = [await hire(), await hire()];
    setTime('2027-05-29 06:00');
    await busy.call(peopleCalls.profile);
    setTime('2027-05-31 06:00');
    expect(await codeOf(idle)).toBe('signed_out');
    await vi.waitFor(() => busy.call(peopleCalls.profile));
  });

  test('ends with signing out', async () => {
    const { hr, hire } = await newCompany(server);
    const sari = await hire();
    await sari.call(accountCalls.signOut);
    expect(await codeOf(sari)).toBe('signed_out');
    expect(
      (await hr.call(peopleCalls.read, { params: { id: sari.id } }))
        .activeDeviceId,
    ).toBeNull();
  });

  test('ends at once with deactivation, and reactivation does not bring it back', async () => {
    const { hr, hire } = await newCompany(server);
    const sari = await hire();
    const stream = await sari.listen();
    const set = status =>
      hr.call(peopleCalls.update, {
        params: { id: sari.id },
        body: { status },
      });

    await set('inactive');
    expect(await stream.next('session')).toEqual({ code: 'signed_out' });
    expect(await stream.next('anything')).toBeUndefined();
    await set('active');
    expect(await codeOf(sari)).toBe('signed_out');
    await sari.signIn();
    expect(await codeOf(sari)).toBeUndefined();
  });

  test("loses HR's calls and stream with HR's role", async () => {
    const { hr, hire } = await newCompany(server);
    const ratna = await hire({ role: 'hr' });
    const stream = await ratna.listen();
    await hr.call(peopleCalls.update, {
      params: { id: ratna.id },
      body: { role: 'employee' },
    });
    expect(await stream.next('session')).toEqual({ code: 'role_changed' });
    expect(await stream.next('anything')).toBeUndefined();
    expect((await ratna.try(peopleCalls.list)).status).toBe(403);
  });
});

describe('a back-office session', () => {
  async function enter(person) {
    const answer = await new Actor(server.url).try(accountCalls.signInOffice, {
      body: { email: person.employee.email, password: PASSWORD },
    });
    const setCookie = answer.headers.get('set-cookie') ?? '';
    const browse = (path, { headers = {}, ...init } = {}) =>
      fetch(server.url + path, {
        ...init,
        headers: { cookie: setCookie.split(';')[0], ...headers },
      });
    return { ...answer, setCookie, browse };
  }

  test('lives in an HttpOnly, SameSite cookie, beside the phone session', async () => {
    const { hr } = await newCompany(server);
    const office = await enter(hr);
    expect(office.setCookie).toMatch(/HttpOnly.*SameSite=Strict/);
    expect(office.body).not.toHaveProperty('token');
    expect((await hr.call(peopleCalls.profile)).activeDeviceId).toBe(
      hr.deviceId,
    );
    await hr.signIn();
    expect((await office.browse('/admin/employees')).status).toBe(200);
  });

  test('is replaced by the next one', async () => {
    const { hr } = await newCompany(server);
    const [first, second] = [await enter(hr), await enter(hr)];
    expect(await (await first.browse('/profile')).json()).toMatchObject({
      code: 'other_device',
    });
    expect((await second.browse('/profile')).status).toBe(200);
  });

  test('cannot clock, even when its cookie is sent as a bearer token', async () => {
    const { hr } = await newCompany(server);
    const office = await enter(hr);
    const asBearer = Object.assign(new Actor(server.url), {
      token: /=([^;]+)/.exec(office.setCookie)[1],
    });
    expect((await office.browse('/punches', { method: 'POST' })).status).toBe(
      403,
    );
    expect(
      (
        await asBearer.try(punchCalls.create, {
          body: await hr.punchBody('in'),
        })
      ).status,
    ).toBe(403);
  });

  test('is for approvers and HR alone, and ends with a demotion', async () => {
    const { hr, hire } = await newCompany(server);
    expect(await enter(await hire())).toMatchObject({
      status: 403,
      setCookie: '',
    });
    const budi = await hire({ role: 'approver' });
    const office = await enter(budi);
    expect((await office.browse('/profile')).status).toBe(200);
    await hr.call(peopleCalls.update, {
      params: { id: budi.id },
      body: { role: 'employee' },
    });
    expect((await office.browse('/profile')).status).toBe(401);
  });

  test("makes no change at another site's request", async () => {
    const office = await enter((await newCompany(server)).hr);
    const signOut = headers =>
      office.browse('/auth/sign-out', { method: 'POST', headers });
    expect(
      (await signOut({ origin: 'https://elsewhere.example' })).status,
    ).toBe(403);
    expect((await signOut({ 'sec-fetch-site': 'same-site' })).status).toBe(403);
    expect((await signOut({ origin: server.url })).status).toBe(204);
    expect((await office.browse('/profile')).status).toBe(401);
  });

  test('ends when the password is changed on the phone', async () => {
    const { hr } = await newCompany(server);
    const office = await enter(hr);
    await hr.call(accountCalls.changePassword, {
      body: { currentPassword: PASSWORD, newPassword: 'battery staple' },
    });
    expect((await office.browse('/profile')).status).toBe(401);
  });
});
