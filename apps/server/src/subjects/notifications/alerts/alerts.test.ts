import { chapterKeyOf, findBundledPlan } from '@notebook/model';
import { expect, test } from 'vitest';
import { addGroup, addPerson } from '../../groups/testing/people';
import { describeNotifications } from '../testing/describeNotifications';
import { nextTimeIn } from './zonedTime';

test.each([
  ['America/Sao_Paulo', '22:30', '2027-01-05T01:00Z', '2027-01-05T01:30Z'],
  ['Asia/Kathmandu', '00:00', '2027-01-04T18:15Z', '2027-01-05T18:15Z'],
  ['UTC', '07:00', '2027-01-04T07:00Z', '2027-01-05T07:00Z'],
  // The clocks skip this time.
  ['America/New_York', '02:30', '2027-03-13T07:30Z', '2027-03-14T07:30Z'],
  // They show this one twice.
  ['Europe/Madrid', '02:30', '2027-10-30T00:30Z', '2027-10-31T00:30Z'],
  ['Europe/Madrid', '02:30', '2027-10-31T00:30Z', '2027-11-01T01:30Z'],
])('in %s, the first %s after %s is at %s', (zone, time, after, expected) => {
  expect(new Date(nextTimeIn(zone, time, Date.parse(after)))).toEqual(new Date(expected));
});

const revs = new Map<string, string>();

async function save(person, path: string, payload: object) {
  const baseRev = revs.get(person.id + path) ?? null;
  const { body } = await person.write(path, payload, baseRev);
  expect(body.applied).toBe(true);
  revs.set(person.id + path, body.rev);
}

const setAlert = (person, alertTime: string | null) =>
  save(person, '/preferences/me', { alertTime });

function read(person, startedAt: string, days: number, status = 'active') {
  const readKeys = findBundledPlan('gospels')
    .days.slice(0, days)
    .flatMap(({ chapters }) => chapters.map(chapterKeyOf));
  return save(person, '/planProgress/gospels', { planId: 'gospels', startedAt, status, readKeys });
}

describeNotifications('the daily alert', ({ server, reach, browserOf }) => {
  async function alertsAt(browser, ...moments: string[]) {
    const counts = [];
    for (const moment of moments) {
      await reach(`2027-${moment}Z`);
      counts.push(browser.take().length);
    }
    return counts;
  }

  async function readerFrom(date: string, timeZone = 'UTC') {
    await reach(date);
    const reader = await addPerson(server());
    await read(reader, date, 0);
    const browser = await browserOf(reader, { timeZone, language: 'es' });
    await setAlert(reader, '07:00');
    return { reader, browser };
  }

  test('comes once at the local time, on both sides of a change of the clocks', async () => {
    const { browser } = await readerFrom('2027-03-13', 'America/New_York');
    await reach('2027-03-13T12:00Z');
    expect(browser.take()).toMatchObject([{ title: 'Tu lectura diaria', path: '/reading' }]);
    expect(await alertsAt(browser, '03-14T10:59', '03-14T11:00', '03-14T12:00')).toEqual([0, 1, 0]);
  });

  test("follows what other devices do: today's reading, another time, a stopped plan, the switch", async () => {
    const { reader, browser } = await readerFrom('2027-04-01');
    await read(reader, '2027-04-01', 1);
    expect(await alertsAt(browser, '04-01T07:00', '04-02T07:00')).toEqual([0, 1]);
    await setAlert(reader, '06:00');
    expect(await alertsAt(browser, '04-03T06:00', '04-03T07:00')).toEqual([1, 0]);
    await read(reader, '2027-04-01', 1, 'stopped');
    expect(await alertsAt(browser, '04-04T06:00')).toEqual([0]);
    await read(reader, '2027-04-01', 1);
    await setAlert(reader, null);
    expect(await alertsAt(browser, '04-05T06:00')).toEqual([0]);
  });

  test('is sent a little late after a restart, but not hours late', async () => {
    const { browser } = await readerFrom('2027-05-01');
    expect(await alertsAt(browser, '05-01T07:40', '05-03T22:00', '05-04T07:00')).toEqual([1, 0, 1]);
  });

  test("keeps to a group's dates", async () => {
    const { reader, browser } = await readerFrom('2027-06-01');
    const { owner, path, inviteCode } = await addGroup(server(), 0);
    await owner.put(`${path}/plan`, { planId: 'gospels', startDate: '2027-06-02' });
    await reader.post('/groups/join', { inviteCode });
    await reader.put(`${path}/plan/following`, { planId: 'gospels' });
    expect(await alertsAt(browser, '06-01T07:00', '06-02T07:00')).toEqual([0, 1]);
  });
});
