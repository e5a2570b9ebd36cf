import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  changeRefused: 'Een wijziging kon niet bewaard worden en is ongedaan gemaakt.',
  listFull: 'Die lijst is vol, dus het cadeau is niet toegevoegd. Verwijder eerst iets.',
  storageFailed:
    'Dit toestel kon je laatste wijzigingen niet bewaren. Laat de app open tot je weer online bent.',
  queueFull: 'Er wachten te veel wijzigingen. Ga eerst online om ze te versturen.',
};
