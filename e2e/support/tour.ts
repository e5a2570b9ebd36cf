import type { Household } from './household';

/** Buttons, by their names. */
export type Taps = (string | RegExp)[];

export interface Stop {
  path: string;
  /** Words that show once the screen has its data. */
  shows: string | RegExp;
  /** Buttons that put the screen in another state, tapped first. */
  after?: Taps;
  /** Each is a button that opens a sheet, then perhaps one in that sheet that opens another. */
  sheets?: Taps[];
}

export const signedOutStops: Stop[] = [
  { path: 'welcome', shows: 'E-mailadres', sheets: [['Wachtwoord vergeten?']] },
  { path: 'privacy', shows: 'Wat we bewaren' },
];

export const profileStop: Stop = { path: 'welcome/profile', shows: 'Even kennismaken' };

/** Every screen and sheet, in Dutch, whose words are the longest. */
export const signedInStops = (home: Household): Stop[] => [
  { path: '', shows: /€\s\d+,\d\d/, sheets: [[/^Filters:/]] },
  { path: `products/${home.productId}`, shows: 'Beschrijving' },
  { path: 'events', shows: 'Dertig jaar Jules' },
  {
    path: `events/${home.eventId}`,
    shows: 'Houden',
    sheets: [
      ['Uitnodigen', 'Link intrekken'],
      ['Uitnodigen', 'Hugo verwijderen'],
    ],
  },
  {
    path: `events/${home.eventId}`,
    shows: 'Houden',
    after: ['Zoek ideeën'],
    sheets: [[/^Filters:/], [/^Ander feest kiezen/]],
  },
  {
    path: '',
    shows: /€\s\d+,\d\d/,
    after: [/^Ander feest kiezen/, 'Snel idee'],
  },
  { path: 'event-editor', shows: 'Marie-Charlotte' },
  { path: `event-editor/${home.eventId}`, shows: 'Titel', sheets: [['Feest verwijderen']] },
  {
    path: 'relations',
    shows: '1 idee',
    sheets: [['Iemand toevoegen'], [/^Marie-Charlotte,/, 'Deze persoon verwijderen']],
  },
  { path: 'occasions', shows: 'Eerstvolgende', sheets: [[/^Kalender:/], [/^Pasen,/]] },
  { path: 'wishlist', shows: 'Tips van vrienden', sheets: [['Delen'], [/^Notitie bij/]] },
  {
    path: 'favorites',
    shows: '2 ideeën',
    sheets: [['Sorteren en filteren'], [/Voor Marie-Charlotte/]],
  },
  {
    path: 'favorites',
    shows: '2 ideeën',
    after: ['Selecteren', 'Alles selecteren'],
    sheets: [['Voor wie'], ['Aan een feest toevoegen']],
  },
  { path: 'liked', shows: /€\s\d+,\d\d/ },
  {
    path: `invite/${home.friendsList}`,
    shows: 'Jij geeft dit',
    sheets: [['Cadeau voorstellen'], ['Deze lijst verlaten']],
  },
  { path: `invite/${home.friendsEvent}`, shows: 'Samen ontdekken' },
  { path: 'invite/a-link-that-was-never-made', shows: 'Uitnodiging' },
  { path: 'shared', shows: 'De lijst van Hugo' },
  { path: 'gifts-to-buy', shows: 'De lijst van Hugo' },
  {
    path: 'settings',
    shows: 'Voorkeuren',
    sheets: [[/^Taal,/], [/^Weergave,/], ['Wachtwoord wijzigen'], ['Mijn account verwijderen']],
  },
  { path: 'settings/profile', shows: 'Geboortedatum' },
];
