import type { GiftEvent } from '../api/events';
import type { Relation } from '../api/relations';

export function aRelation(fields: Partial<Relation> = {}): Relation {
  return {
    id: 'lea',
    userId: 'me',
    name: 'Léa',
    relationship: 'sibling',
    birthday: null,
    ...fields,
  };
}

export function anEvent(fields: Partial<GiftEvent> = {}): GiftEvent {
  return {
    id: 'party',
    userId: 'me',
    title: 'Party',
    occasion: 'birthday',
    date: '2027-01-18',
    budgetMinCents: 3000,
    budgetMaxCents: 6000,
    relationIds: [],
    custom: null,
    createdAt: '2027-01-01T12:00:00.000Z',
    ...fields,
  };
}
