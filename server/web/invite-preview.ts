import escapeHtml from 'escape-html';

import type { Language } from '@gift-discovery/domain/vocabulary';

import type { Viewer } from '../catalog/viewer';

/** The same for every link, since the person the gift is for may be reading the chat. */
const previews: Record<Language, { title: string; description: string }> = {
  fr: {
    title: 'Une invitation sur Gift Discovery',
    description: 'Découvrez la liste, ajoutez vos idées et choisissez ensemble.',
  },
  nl: {
    title: 'Een uitnodiging op Gift Discovery',
    description: 'Bekijk de lijst, voeg je ideeën toe en kies samen.',
  },
  en: {
    title: 'An invitation on Gift Discovery',
    description: 'See the list, add your ideas and choose together.',
  },
};

export function withInvitePreview(page: string, { language, origin }: Viewer): string {
  const { title, description } = previews[language];
  const tags = [
    '<meta property="og:type" content="website">',
    `<meta property="og:title" content="${title}">`,
    `<meta property="og:description" content="${description}">`,
    `<meta property="og:image" content="${escapeHtml(`${origin}/app/preview.png`)}">`,
    '<meta name="twitter:card" content="summary_large_image">',
  ];
  return page.replace('</head>', (end) => tags.join('') + end);
}
