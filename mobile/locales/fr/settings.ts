import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  groups: {
    preferences: 'Préférences',
    account: 'Compte',
    data: 'Aide et données personnelles',
  },
  language: 'Langue',
  appearance: 'Apparence',
  appearances: {
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
  },
  crashReports: 'Envoyer les rapports de plantage',
  version: 'Gift Discovery · version {{version}}',
  password: {
    title: 'Changer le mot de passe',
    message: 'Vos autres appareils seront déconnectés.',
    current: 'Mot de passe actuel',
    changed: 'Mot de passe modifié',
  },
  support: {
    contact: 'Contacter l’assistance',
    copy: 'Copier l’adresse',
    copied: 'Adresse copiée',
    mailSubject: 'Gift Discovery : question ou demande sur mes données',
    noMailApp: 'Aucune messagerie trouvée. Écrivez à {{address}}.',
  },
  deletion: {
    word: 'SUPPRIMER',
    prompt: 'Saisissez {{word}} pour confirmer',
    mistyped: 'Saisissez d’abord le mot {{word}}.',
    confirm: 'Supprimer définitivement',
    data: {
      action: 'Supprimer mes données',
      title: 'Supprimer vos données ?',
      message:
        'Vos réactions, votre liste, vos favoris, vos proches, vos événements et vos liens seront effacés, avec vos contributions aux listes des autres. Votre compte et votre profil restent. C’est irréversible.',
      done: 'Vos données ont été supprimées',
    },
    account: {
      action: 'Supprimer mon compte',
      title: 'Supprimer votre compte ?',
      message:
        'Votre compte, votre profil et toutes vos données seront effacés, et vos liens partagés ne fonctionneront plus. C’est irréversible.',
      done: 'Votre compte a été supprimé',
    },
  },
  privacy: {
    title: 'Confidentialité',
    stored: {
      title: 'Ce que nous conservons',
      text: 'Votre adresse e-mail, votre prénom, votre pays, votre genre et votre date de naissance ; vos réactions, votre liste, vos favoris, vos proches et vos événements ; vos liens, suggestions et réservations. Cet appareil garde vos préférences, et une copie de vos listes pour les consulter hors ligne.',
    },
    ideas: {
      title: 'Comment les idées sont choisies',
      text: 'Nous partons de ce qui est vendu dans votre pays et convient à l’occasion, à la personne et au budget. Vos réactions font ensuite remonter les cadeaux semblables, avec quelques surprises. Aucune boutique ne paie pour être mieux placée.',
    },
    friends: {
      title: 'Ce que voient vos proches',
      text: 'Quiconque rejoint votre lien voit votre prénom, et la liste ou l’événement partagé. Votre adresse e-mail, votre date de naissance, vos favoris et les idées passées restent privés.',
    },
    partners: {
      title: 'Liens partenaires',
      text: '« Acheter » ouvre le site de la boutique, où ses propres conditions s’appliquent. Nous pouvons toucher une commission. Aucun paiement n’a lieu dans l’application.',
    },
    crashes: {
      title: 'Rapports de plantage',
      text: 'Quand l’application mobile plante, elle envoie à Firebase Crashlytics (Google) un rapport technique avec le numéro de votre compte et le modèle du téléphone, jamais votre nom, votre adresse ni vos saisies. Vous pouvez le désactiver dans les réglages.',
    },
    rights: {
      title: 'Vos droits',
      text: 'Dans les réglages, vous pouvez supprimer vos données ou tout votre compte. Les sauvegardes et journaux techniques suivent sous 30 jours. Pour obtenir une copie de vos données, les faire corriger ou supprimer, écrivez à l’assistance.',
    },
  },
};
