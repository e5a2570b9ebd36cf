import type { account as english } from '../en/account';

export const account: typeof english = {
  tagline: 'Le bon cadeau, du bout du doigt.',
  promise: 'Vos données vous appartiennent : vous pouvez les supprimer à tout moment.',
  email: 'Adresse e-mail',
  password: 'Mot de passe',
  newPassword: 'Nouveau mot de passe',
  passwordHint: 'Au moins {{limit}} caractères.',
  wrongPassword: 'Mot de passe incorrect.',
  signIn: {
    tab: 'Se connecter',
    submit: 'Se connecter',
  },
  signUp: {
    tab: 'Créer un compte',
    submit: 'Créer mon compte',
  },
  reset: {
    link: 'Mot de passe oublié ?',
    title: 'Mot de passe oublié',
    message:
      'Écrivez à l’assistance depuis l’adresse de votre compte. Elle vous enverra un code à saisir ici.',
    mailSubject: 'Gift Discovery : j’ai oublié mon mot de passe',
    code: 'Code reçu de l’assistance',
    wrongCode: 'Ce code est incorrect, a expiré ou concerne une autre adresse.',
    submit: 'Enregistrer et se connecter',
  },
  reauth: {
    title: 'Est-ce bien vous ?',
    submit: 'Continuer',
  },
  setup: {
    title: 'Faisons connaissance',
    message: 'Quelques détails, et vos premières idées cadeaux sont prêtes.',
    submit: 'Découvrir mes idées',
  },
  profile: {
    edit: 'Modifier le profil',
    saved: 'Profil enregistré',
    name: 'Prénom',
    nameHint: 'Le prénom que verront vos proches.',
    country: 'Pays',
    countryHint: 'Pour vous proposer les bons produits et les bonnes fêtes.',
    birthDate: 'Date de naissance',
    birthDateHint: 'À partir de {{age}} ans.',
    gender: 'Genre',
  },
  genders: {
    female: 'Femme',
    male: 'Homme',
    other: 'Autre',
    undisclosed: 'Je préfère ne pas le dire',
  },
  signOut: {
    action: 'Se déconnecter',
    unsent_one: '{{count}} modification n’est pas envoyée',
    unsent_other: '{{count}} modifications ne sont pas envoyées',
    warning:
      'Ce qui est en attente reste sur cet appareil, et ne partira qu’à votre prochaine connexion ici.',
    anyway: 'Se déconnecter quand même',
  },
};
