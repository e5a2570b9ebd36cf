import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  groups: {
    preferences: 'Voorkeuren',
    account: 'Account',
    data: 'Hulp en persoonsgegevens',
  },
  language: 'Taal',
  appearance: 'Weergave',
  appearances: {
    system: 'Systeem',
    light: 'Licht',
    dark: 'Donker',
  },
  crashReports: 'Crashrapporten sturen',
  version: 'Gift Discovery · versie {{version}}',
  password: {
    title: 'Wachtwoord wijzigen',
    message: 'Je andere toestellen worden afgemeld.',
    current: 'Huidig wachtwoord',
    changed: 'Wachtwoord gewijzigd',
  },
  support: {
    contact: 'Helpdesk mailen',
    copy: 'Adres kopiëren',
    copied: 'Adres gekopieerd',
    mailSubject: 'Gift Discovery: vraag of verzoek over mijn gegevens',
    noMailApp: 'Geen mailapp gevonden. Mail naar {{address}}.',
  },
  deletion: {
    word: 'VERWIJDEREN',
    prompt: 'Typ {{word}} om te bevestigen',
    mistyped: 'Typ eerst het woord {{word}}.',
    confirm: 'Definitief verwijderen',
    data: {
      action: 'Mijn gegevens verwijderen',
      title: 'Je gegevens verwijderen?',
      message:
        'Je reacties, verlanglijst, favorieten, mensen, feesten en links worden gewist, samen met wat je aan andermans lijsten toevoegde. Je account en profiel blijven. Dit kun je niet ongedaan maken.',
      done: 'Je gegevens zijn verwijderd',
    },
    account: {
      action: 'Mijn account verwijderen',
      title: 'Je account verwijderen?',
      message:
        'Je account, je profiel en al je gegevens worden gewist, en de links die je deelde werken niet meer. Dit kun je niet ongedaan maken.',
      done: 'Je account is verwijderd',
    },
  },
  privacy: {
    title: 'Privacy',
    stored: {
      title: 'Wat we bewaren',
      text: 'Je e-mailadres, voornaam, land, gender en geboortedatum; je reacties, verlanglijst, favorieten, mensen en feesten; en je links, tips en reservaties. Dit toestel bewaart je voorkeuren, en een kopie van je lijsten voor als je offline bent.',
    },
    ideas: {
      title: 'Hoe we ideeën kiezen',
      text: 'We vertrekken van wat in jouw land verkocht wordt en past bij de gelegenheid, de persoon en het budget. Je reacties halen daarna gelijkaardige cadeaus naar voren, met af en toe een verrassing. Geen enkele winkel betaalt voor een betere plaats.',
    },
    friends: {
      title: 'Wat vrienden zien',
      text: 'Wie via je link meedoet, ziet je voornaam en de lijst of het feest dat je deelde. Je e-mailadres, geboortedatum, favorieten en wat je oversloeg, blijven privé.',
    },
    partners: {
      title: 'Partnerlinks',
      text: 'Met Kopen open je de site van de winkel, waar zijn eigen voorwaarden gelden. We kunnen een commissie krijgen. In de app zelf betaal je niets.',
    },
    crashes: {
      title: 'Crashrapporten',
      text: 'Als de app op je gsm vastloopt, stuurt ze een technisch rapport naar Firebase Crashlytics (Google), met je accountnummer en het model van je toestel, maar nooit je naam, je adres of wat je typte. Je kunt dit uitzetten in de instellingen.',
    },
    rights: {
      title: 'Je rechten',
      text: 'In de instellingen kun je je gegevens of je hele account verwijderen. Back-ups en technische logs volgen binnen 30 dagen. Wil je een kopie van je gegevens, of ze laten verbeteren of verwijderen? Mail dan de helpdesk.',
    },
  },
};
