export const settings = {
  groups: {
    preferences: 'Preferences',
    account: 'Account',
    data: 'Help and personal data',
  },
  language: 'Language',
  appearance: 'Appearance',
  appearances: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  crashReports: 'Send crash reports',
  version: 'Gift Discovery · version {{version}}',
  password: {
    title: 'Change password',
    message: 'Your other devices will be signed out.',
    current: 'Current password',
    changed: 'Password changed',
  },
  support: {
    contact: 'Contact support',
    copy: 'Copy the address',
    copied: 'Address copied',
    mailSubject: 'Gift Discovery: a question or a request about my data',
    noMailApp: 'No mail app found. Write to {{address}}.',
  },
  deletion: {
    word: 'DELETE',
    prompt: 'Type {{word}} to confirm',
    mistyped: 'Type the word {{word}} first.',
    confirm: 'Delete for good',
    data: {
      action: 'Delete my data',
      title: 'Delete your data?',
      message:
        'Your reactions, wishlist, favorites, people, events and links are erased, with what you added to other people’s lists. Your account and profile stay. This cannot be undone.',
      done: 'Your data has been deleted',
    },
    account: {
      action: 'Delete my account',
      title: 'Delete your account?',
      message:
        'Your account, your profile and all your data are erased, and the links you shared stop working. This cannot be undone.',
      done: 'Your account has been deleted',
    },
  },
  privacy: {
    title: 'Privacy',
    stored: {
      title: 'What we store',
      text: 'Your email, first name, country, gender and date of birth; your reactions, wishlist, favorites, people and events; and your links, suggestions and reservations. This device keeps your preferences, and a copy of your lists for when you are offline.',
    },
    ideas: {
      title: 'How ideas are chosen',
      text: 'We start from what is sold in your country and fits the occasion, the person and the budget. Your reactions then bring similar gifts forward, with some surprises mixed in. No shop pays for a better place.',
    },
    friends: {
      title: 'What friends see',
      text: 'Whoever joins through your link sees your first name and the list or event that you shared. They never see your email, your date of birth, your favorites or what you passed on.',
    },
    partners: {
      title: 'Partner links',
      text: 'Buy opens the shop’s own site, where its own terms apply. We may earn a commission. No payment happens in the app.',
    },
    crashes: {
      title: 'Crash reports',
      text: 'When the phone app fails, it sends Google’s Firebase Crashlytics a technical report with your account’s number and the phone’s model, but never your name, your address or anything you typed. You can turn this off in Settings.',
    },
    rights: {
      title: 'Your rights',
      text: 'In Settings you can delete your data, or your whole account. Backups and technical logs follow within 30 days. To get a copy of your data, or to have it corrected or deleted, write to support.',
    },
  },
};
