import { expect, test } from 'vitest';

import { calendarMonths, entryToHintAt, giftCalendar, occasionsBySoonest } from './calendar';
import { occasions } from './occasions';
import { anEvent, aRelation } from './testing/planning';

const today = '2027-01-06';
const calendar = (sources = {}) =>
  giftCalendar({ today, custom: 'FR', relations: [], events: [], ...sources });
const entryFor = (occasion, sources) => calendar(sources).find((e) => e.occasion === occasion);

test('the calendar holds the next twelve months of the custom, soonest first', () => {
  expect(calendar({ custom: 'Antwerp' }).map(({ occasion, date }) => [occasion, date])).toEqual([
    ['valentines', '2027-02-14'],
    ['fathers_day', '2027-03-19'],
    ['easter', '2027-03-28'],
    ['mothers_day', '2027-08-15'],
    ['saint_nicholas', '2027-12-06'],
    ['christmas', '2027-12-25'],
    ['new_year', '2028-01-01'],
  ]);
  expect(entryFor('grandmothers_day').date).toBe('2027-03-07');
});

test.each([
  ['01-06', today, '2027-01-06'],
  ['01-05', today, '2028-01-05'],
  ['02-29', today, '2027-02-28'],
  ['02-29', '2027-03-01', '2028-02-29'],
  ['02-29', '2100-01-01', '2100-02-28'],
])('a birthday on %s, seen on %s, shows on %s', (birthday, seenOn, date) => {
  const relations = [aRelation({ birthday })];
  expect(entryFor('birthday', { today: seenOn, relations }).date).toBe(date);
});

test('a feast is planned by an event near its date, not by last year’s or another custom’s', () => {
  const eve = anEvent({ occasion: 'christmas', date: '2027-12-24' });
  const lastYear = anEvent({ occasion: 'christmas', date: '2026-12-25' });
  const belgian = anEvent({ occasion: 'fathers_day', date: '2027-06-13', custom: 'BE' });
  expect(entryFor('christmas', { events: [lastYear, eve] }).event).toBe(eve);
  expect(entryFor('fathers_day', { events: [belgian] }).event).toBeNull();
  expect(entryFor('fathers_day', { events: [belgian], custom: 'BE' }).event).toBe(belgian);
});

test('a birthday is planned only by an event for that person', () => {
  const relations = [aRelation({ birthday: '01-18' })];
  const hers = anEvent({ relationIds: ['lea'] });
  expect(entryFor('birthday', { relations, events: [anEvent()] }).event).toBeNull();
  expect(entryFor('birthday', { relations, events: [hers] }).event).toBe(hers);
});

test('the months cross the year’s end and reach every entry', () => {
  const inJanuary = calendarMonths(calendar(), today);
  expect([inJanuary.length, inJanuary[0], inJanuary.at(-1)]).toEqual([13, '2027-01', '2028-01']);
  expect(calendarMonths([], '2027-10-31').slice(0, 5)).toEqual([
    '2027-10',
    '2027-11',
    '2027-12',
    '2028-01',
    '2028-02',
  ]);
});

test('the hint is the first unplanned, undismissed date within three weeks', () => {
  const relations = [aRelation({ birthday: '01-18' }), aRelation({ id: 'tom', birthday: '01-27' })];
  const entries = calendar({ relations });
  const [lea, tom] = entries;
  expect(entryToHintAt(entries, [], today)).toBe(lea);
  expect(entryToHintAt(entries, [lea.key], today)).toBe(tom);
  expect(entryToHintAt(entries, [lea.key], '2027-01-05')).toBeNull();

  const planned = calendar({ relations, events: [anEvent({ relationIds: ['lea'] })] });
  expect(entryToHintAt(planned, [], today).person.id).toBe('tom');
});

test('a dismissed hint comes back the year after', () => {
  const dismissed = [entryFor('valentines').key];
  const nextYear = calendar({ today: '2028-02-01' });
  expect(entryToHintAt(nextYear, dismissed, '2028-02-01').occasion).toBe('valentines');
});

test('every occasion is listed once, the soonest first and foreign feasts last', () => {
  const listed = occasionsBySoonest('BE', '2027-11-20');
  expect(listed.slice(0, 3)).toEqual(['saint_nicholas', 'christmas', 'new_year']);
  expect(listed.slice(-2)).toEqual(['grandmothers_day', 'grandfathers_day']);
  expect([...listed].sort()).toEqual([...occasions].sort());
});
