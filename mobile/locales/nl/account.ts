import type { account as english } from '../en/account';

export const account: typeof english = {
  tagline: 'Het juiste cadeau, in één veeg.',
  promise: 'Je gegevens zijn van jou: je kunt ze altijd verwijderen.',
  email: 'E-mailadres',
  password: 'Wachtwoord',
  newPassword: 'Nieuw wachtwoord',
  passwordHint: 'Minstens {{limit}} tekens.',
  wrongPassword: 'Verkeerd wachtwoord.',
  signIn: {
    tab: 'Aanmelden',
    submit: 'Aanmelden',
  },
  signUp: {
    tab: 'Account maken',
    submit: 'Maak mijn account',
  },
  reset: {
    link: 'Wachtwoord vergeten?',
    title: 'Wachtwoord vergeten',
    message:
      'Mail de helpdesk vanaf het adres van je account. Je krijgt een code om hier in te geven.',
    mailSubject: 'Gift Discovery: ik ben mijn wachtwoord vergeten',
    code: 'Code van de helpdesk',
    wrongCode: 'Deze code is verkeerd, verlopen of hoort bij een ander adres.',
    submit: 'Opslaan en aanmelden',
  },
  reauth: {
    title: 'Ben jij het echt?',
    submit: 'Doorgaan',
  },
  setup: {
    title: 'Even kennismaken',
    message: 'Nog enkele gegevens en je eerste cadeau-ideeën staan klaar.',
    submit: 'Ontdek mijn ideeën',
  },
  profile: {
    edit: 'Profiel bewerken',
    saved: 'Profiel opgeslagen',
    name: 'Voornaam',
    nameHint: 'De naam die je vrienden te zien krijgen.',
    country: 'Land',
    countryHint: 'Zo tonen we de juiste producten en feestdagen.',
    birthDate: 'Geboortedatum',
    birthDateHint: 'Vanaf {{age}} jaar.',
    gender: 'Gender',
  },
  genders: {
    female: 'Vrouw',
    male: 'Man',
    other: 'Anders',
    undisclosed: 'Zeg ik liever niet',
  },
  signOut: {
    action: 'Afmelden',
    unsent_one: '{{count}} wijziging is nog niet verstuurd',
    unsent_other: '{{count}} wijzigingen zijn nog niet verstuurd',
    warning:
      'Wat nog wacht, blijft op dit toestel en wordt pas verstuurd als je je hier opnieuw aanmeldt.',
    anyway: 'Toch afmelden',
  },
};
