import type { wishlist as english } from '../en/wishlist';

export const wishlist: typeof english = {
  title: 'Mijn lijst',
  count_one: '{{count}} wens',
  count_other: '{{count}} wensen',
  sharedWith: 'gedeeld met {{names}}',
  linkActive: 'zichtbaar voor wie je link heeft',
  notShared: 'alleen jij ziet ze',
  share: 'Delen',
  remove: '{{title}} verwijderen',
  suggestions: 'Tips van vrienden',
  wishes: 'Mijn wensen',
  empty: {
    title: 'Nog geen wensen',
    message: 'Veeg in ‘Voor mij’ omhoog of tik op Super Like, en het cadeau komt hier terecht.',
    action: 'Cadeaus ontdekken',
  },
  note: {
    title: 'Notitie bij je wens',
    add: 'Notitie toevoegen bij {{title}}',
    edit: 'Notitie bij {{title}} aanpassen',
    label: 'Notitie voor je vrienden',
    hint: 'Iedereen met je link kan dit lezen.',
    example: 'Maat XL, in het blauw',
  },
};
