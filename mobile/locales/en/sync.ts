export const sync = {
  changeRefused: 'A change could not be saved, so it was undone.',
  listFull: 'That list is full, so the gift was not added. Remove something first.',
  storageFailed:
    'This device could not store your latest changes. Keep the app open until you are online.',
  queueFull: 'Too many changes are waiting. Go online to send them first.',
};
