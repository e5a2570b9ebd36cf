import { expect, test } from 'vitest';

import { likeliestFirst, linkedPeople, planNextYear, proposePlan, splitAtToday } from './planning';
import { anEvent, aRelation } from './testing/planning';

const today = '2027-01-06';
const lea = aRelation({ birthday: '01-18' });
const mum = aRelation({ id: 'mum', relationship: 'parent' });

test('a feast proposes its next date and usual budget, and remembers the custom', () => {
  expect(proposePlan('mothers_day', [mum], 'BE', today)).toEqual({
    occasion: 'mothers_day',
    date: '2027-05-09',
    budgetMinCents: 2000,
    budgetMaxCents: 6000,
    relationIds: ['mum'],
    custom: 'BE',
  });
});

test('a birthday takes its date from the first person, and no other date is made up', () => {
  expect(proposePlan('birthday', [lea, mum], 'FR', today).date).toBe('2027-01-18');
  expect(proposePlan('birthday', [mum, lea], 'FR', today).date).toBeNull();
  expect(proposePlan('wedding', [lea], 'FR', today).date).toBeNull();
});

test.each([
  ['a moving feast', { occasion: 'easter', date: '2026-04-05' }, '2027-03-28'],
  ['its own custom', { occasion: 'mothers_day', date: '2026-05-10', custom: 'BE' }, '2027-05-09'],
  ['the usual custom', { occasion: 'mothers_day', date: '2026-05-31' }, '2027-05-30'],
  ['an anniversary long gone', { occasion: 'anniversary', date: '2024-02-29' }, '2027-02-28'],
  ['an anniversary just gone', { occasion: 'anniversary', date: '2027-01-05' }, '2028-01-05'],
  ['a birthday kept early', { date: '2027-01-02', relationIds: ['lea'] }, '2028-01-18'],
])('planning next year follows %s', (_, fields, date) => {
  const event = anEvent(fields);
  expect(planNextYear(event, linkedPeople(event.relationIds, [lea]), 'FR', today).date).toBe(date);
});

test('planning next year keeps people and budget, and moves a year in the title', () => {
  const fields = { occasion: 'christmas', date: '2026-12-24', relationIds: ['mum', 'lea'] };
  const event = anEvent({ ...fields, title: 'Noël 2026' });
  expect(planNextYear(event, [mum, lea], 'FR', '2026-12-25')).toMatchObject({
    title: 'Noël 2027',
    date: '2027-12-25',
    relationIds: ['mum', 'lea'],
    budgetMinCents: 3000,
    budgetMaxCents: 6000,
  });
});

test('linked people keep their order, without those deleted since', () => {
  expect(linkedPeople(['mum', 'gone', 'lea'], [lea, mum])).toEqual([mum, lea]);
});

test('the people an occasion suits are offered first, and the others still are', () => {
  expect(likeliestFirst([lea, mum], 'mothers_day')).toEqual([mum, lea]);
});

test('an event is upcoming through its own day', () => {
  const dates = ['2027-02-01', '2026-12-25', today, '2027-01-05'].map((date) => ({ date }));
  expect(splitAtToday(dates, today)).toEqual({
    upcoming: [{ date: today }, { date: '2027-02-01' }],
    past: [{ date: '2027-01-05' }, { date: '2026-12-25' }],
  });
});
