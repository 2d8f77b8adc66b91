import { noticeCalls, supportCalls } from '@attendance/contract';
import { expect, test } from 'vitest';
import { newCompany, serverForFile, setTime } from '../support';

const server = serverForFile();
const ask = (person, text) =>
  person.call(supportCalls.send, { body: { text } });
const answer = (hr, { id }, text) =>
  hr.call(supportCalls.reply, { params: { id }, body: { text } });

test("a question reaches HR's inbox, and the answer the employee's stream", async () => {
  const { hr, hire } = await newCompany(server);
  const sari = await hire({ fullName: 'Sari' });
  const question = await ask(sari, ' <b>Halo</b> ');
  expect(question).toMatchObject({
    from: 'user',
    text: '<b>Halo</b>',
    employeeId: sari.id,
    read: false,
  });
  expect((await hr.call(supportCalls.inbox)).items).toEqual([
    {
      employeeId: sari.id,
      employeeName: 'Sari',
      unread: 1,
      lastMessage: question,
    },
  ]);

  const stream = await sari.listen();
  const reply = await answer(hr, sari, 'Ya?');
  expect(await stream.next('support')).toMatchObject({
    messageId: reply.id,
    from: 'agent',
  });
  stream.close();
  expect((await sari.call(supportCalls.messages)).items).toMatchObject([
    { from: 'agent', authorName: 'Hana HR', read: false },
    { id: question.id, read: true },
  ]);
  expect(await sari.call(supportCalls.unread)).toEqual({
    replies: 1,
    threads: 0,
  });
  expect(
    (await hr.call(supportCalls.inbox, { query: { unread: true } })).items,
  ).toEqual([]);
});

test('a message that is sent again is stored once', async () => {
  const sari = await (await newCompany(server)).hire();
  const answers = await Promise.all(
    [1, 2, 3].map(() =>
      sari.try(supportCalls.send, { body: { id: 'retry', text: 'Halo' } }),
    ),
  );
  expect(answers.map(each => each.status).sort()).toEqual([200, 200, 201]);
  expect((await sari.call(supportCalls.messages)).items).toHaveLength(1);
});

test("a colleague's message id gives nothing of theirs", async () => {
  const { hire } = await newCompany(server);
  const { id } = await ask(await hire(), 'Private');
  expect(
    (
      await (
        await hire()
      ).call(supportCalls.send, { body: { id, text: 'Mine' } })
    ).text,
  ).toBe('Mine');
});

test('a message that arrives while HR reads stays unread', async () => {
  const { hr, hire } = await newCompany(server);
  const sari = await hire();
  const [first, second] = [await ask(sari, 'One'), await ask(sari, 'Two')];
  const readUpTo = ({ id }) =>
    hr.call(supportCalls.markThreadRead, {
      params: { id: sari.id },
      body: { upTo: id },
    });
  await readUpTo(first);
  expect((await hr.call(supportCalls.unread)).threads).toBe(1);
  await readUpTo(second);
  expect((await hr.call(supportCalls.unread)).threads).toBe(0);
});

test('a run of unread messages makes one notice', async () => {
  const { hr, hire } = await newCompany(server);
  const sari = await hire();
  const codes = async person =>
    (await person.call(noticeCalls.list)).items.map(notice => notice.code);
  await ask(sari, 'One');
  await ask(sari, 'Two');
  await answer(hr, sari, 'Three');
  const { id } = await answer(hr, sari, 'Four');
  expect([await codes(hr), await codes(sari)]).toEqual([
    ['help_asked'],
    ['help_answered'],
  ]);
  await sari.call(supportCalls.markRead, { body: { upTo: id } });
  expect((await sari.call(supportCalls.unread)).replies).toBe(0);
});

test('a thread keeps its order when the clock steps back, and both lists are paged', async () => {
  const { hr, hire } = await newCompany(server);
  const [sari, andi] = [await hire(), await hire()];
  await ask(sari, 'First');
  setTime('2027-03-01 05:00');
  await ask(sari, 'Second');
  setTime('2027-03-01 07:00');
  await ask(andi, 'Third');
  async function oneByOne(person, endpoint, cursor?) {
    const { items, next } = await person.call(endpoint, {
      query: { limit: 1, cursor },
    });
    return next
      ? [...items, ...(await oneByOne(person, endpoint, next))]
      : items;
  }
  expect(await oneByOne(sari, supportCalls.messages)).toMatchObject([
    { text: 'Second' },
    { text: 'First' },
  ]);
  expect(await oneByOne(hr, supportCalls.inbox)).toMatchObject([
    { employeeId: andi.id },
    { employeeId: sari.id },
  ]);
});

test('blank text, overlong text and a flood are refused', async () => {
  const sari = await (await newCompany(server)).hire();
  const send = async text =>
    (await sari.try(supportCalls.send, { body: { text } })).status;
  expect([await send('  '), await send('x'.repeat(2001))]).toEqual([400, 400]);
  for (let sent = 0; sent < 300; sent++) await ask(sari, 'Halo');
  expect(await send('Halo')).toBe(429);
  setTime('2027-03-01 07:05');
  expect(await send('Halo')).toBe(201);
});
