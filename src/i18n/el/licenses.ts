import type { Strings } from '../strings';

export const licenses: Strings['licenses'] = {
  title: 'Άδειες ανοιχτού κώδικα',
  subtitle_one: 'Το Quakeglass χρησιμοποιεί αυτό το πακέτο.',
  subtitle_other: 'Το Quakeglass χρησιμοποιεί αυτά τα {{count, number}} πακέτα.',
  missingText: 'Διατίθεται με την άδεια {{spdxId}}. Το πακέτο δεν περιέχει αρχείο άδειας.',
};
