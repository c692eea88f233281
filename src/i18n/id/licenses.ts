import type { Strings } from '../strings';

export const licenses: Strings['licenses'] = {
  title: 'Lisensi sumber terbuka',
  subtitle_other: 'Quakeglass dibuat dengan {{count, number}} paket ini.',
  missingText: 'Diterbitkan dengan lisensi {{spdxId}}. Paket ini tidak menyertakan file lisensi.',
};
