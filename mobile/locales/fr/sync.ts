import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  changeRefused: 'Une modification n’a pas pu être enregistrée et a été annulée.',
  listFull: 'Cette liste est pleine, le cadeau n’a pas été ajouté. Retirez-en d’abord un.',
  storageFailed:
    'Cet appareil n’a pas pu garder vos dernières modifications. Laissez l’application ouverte jusqu’au retour de la connexion.',
  queueFull: 'Trop de modifications sont en attente. Reconnectez-vous à Internet pour les envoyer.',
};
