import type { Strings } from '../strings';

export const notifications: Strings['notifications'] = {
  channels: {
    nearby: 'Gempa di sekitar',
    distant: 'Gempa jauh',
    silent: 'Ringkasan senyap',
    status: 'Status peringatan',
  },
  alertTitle: 'M{{magnitude}} · {{place}}',
  withdrawnTitle: 'Ditarik: M{{magnitude}} · {{place}}',
  withdrawnBody: '{{agency}} telah menarik laporan ini',
  shaking: {
    user: 'Perkiraan guncangan di lokasi Anda: {{strength}}',
    named: 'Perkiraan guncangan di {{name}}: {{strength}}',
    lastPosition: 'Perkiraan guncangan di posisi terakhir Anda: {{strength}}',
  },
  distance: {
    user: '{{distance}} {{direction}} dari Anda',
    named: '{{distance}} {{direction}} dari {{name}}',
    lastPosition: '{{distance}} {{direction}} dari posisi terakhir Anda',
  },
  swarmTitle_other: '{{count, number}} gempa lainnya',
  quietHoursTitle_other: '{{count, number}} gempa selama jam senyap',
  strongest: 'Terbesar: {{title}}',
  testTitle: 'Notifikasi uji',
  testBody: 'Notifikasi berfungsi. Ini bukan gempa.',
};
