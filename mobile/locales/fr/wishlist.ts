import type { wishlist as english } from '../en/wishlist';

export const wishlist: typeof english = {
  title: 'Ma liste',
  count_one: '{{count}} envie',
  count_other: '{{count}} envies',
  sharedWith: 'liste partagée avec {{names}}',
  linkActive: 'visible avec votre lien',
  notShared: 'personne d’autre ne la voit',
  share: 'Partager',
  remove: 'Retirer {{title}}',
  suggestions: 'Suggéré par vos proches',
  wishes: 'Mes envies',
  empty: {
    title: 'Pas encore d’envies',
    message:
      'Dans « Pour moi », glissez vers le haut ou touchez Super Like : le cadeau arrive ici.',
    action: 'Découvrir des cadeaux',
  },
  note: {
    title: 'Préciser cette envie',
    add: 'Ajouter une note à {{title}}',
    edit: 'Modifier la note de {{title}}',
    label: 'Note pour vos proches',
    hint: 'Toute personne qui a votre lien peut la lire.',
    example: 'Taille XL, en bleu',
  },
};
