import type { Strings } from '../strings';

export const alerts: Strings['alerts'] = {
  title: 'Peringatan',
  intro: 'Ketuk salah satu untuk mengaktifkan. Bisa diubah nanti.',
  lastChecked: 'Terakhir diperiksa: {{age}}',
  notChecked: 'Belum diperiksa',
  noneActive: 'Peringatan Anda belum aktif',
  newRule: 'Peringatan baru',
  disclaimer:
    'Peringatan mengikuti laporan lembaga dan bisa tiba 15 menit atau lebih setelah gempa. Ini bukan peringatan dini.',
  ruleLimit_other: 'Batasnya {{count, number}} peringatan. Hapus satu untuk menambah lagi.',
  slotMoved: 'Tanpa Pro, hanya satu peringatan yang berjalan. Kini “{{name}}” yang aktif.',
  dismissIssue: 'Sembunyikan pesan ini',
  firstMagnitude: 'Awalnya dilaporkan M{{magnitude}}',
  defaultName: {
    nearMe: 'Di dekat saya',
    savedLocation: 'Dekat tempat tersimpan',
    region: 'Di suatu wilayah',
    anywhere: 'M{{magnitude}}+ di mana saja',
    III: 'Semua yang bisa terasa',
    IV: 'Guncangan ringan',
    V: 'Guncangan sedang',
    VI: 'Guncangan kuat',
  },
  rule: {
    nearMe: '<strong>M{{magnitude}}+</strong> dalam radius <strong>{{radius}}</strong> dari saya',
    savedLocation:
      '<strong>M{{magnitude}}+</strong> dalam radius <strong>{{radius}}</strong> dari <place/>',
    region: '<strong>M{{magnitude}}+</strong> di <place/>',
    anywhere: '<strong>M{{magnitude}}+</strong> di mana saja',
    shakingNearMe: '<strong>Intensitas {{level}}+</strong> di lokasi saya, mulai M{{magnitude}}',
    shakingAtLocation: '<strong>Intensitas {{level}}+</strong> di <place/>, mulai M{{magnitude}}',
    spoken: {
      shakingNearMe:
        'Intensitas {{intensity, number}} atau lebih di lokasi saya, mulai magnitudo {{magnitude}}',
      shakingAtLocation:
        'Intensitas {{intensity, number}} atau lebih di {{name}}, mulai magnitudo {{magnitude}}',
    },
    missingArea: 'Tempat yang dipantau peringatan ini tidak lagi tersimpan',
    quietHours: 'Senyap {{quietStart}}–{{quietEnd}}',
    quietHoursWithException: 'Senyap {{quietStart}}–{{quietEnd}}, kecuali guncangan kuat',
    lockedByMagnitude: 'Nonaktif: perlu Pro',
    lockedByCount: 'Nonaktif: tanpa Pro, hanya satu peringatan yang berjalan',
    pausedWithoutLocation: 'Dijeda: perlu lokasi Anda',
    pausedWithoutArea: 'Dijeda: pilih area lain',
    editHint: 'Mengedit peringatan ini',
  },
  presets: {
    title: 'Saran peringatan',
    felt: 'Guncangan lemah atau lebih di lokasi Anda',
    strongNearMe: 'Di lokasi Anda, mulai M{{magnitude}}',
    strongAtLocation: 'Di {{name}}, mulai M{{magnitude}}',
    strongAtNewLocation: 'Di tempat pilihan Anda, mulai M{{magnitude}}',
    major: 'Gempa besar di seluruh dunia',
    needsLocation: 'Perlu lokasi Anda, yang nonaktif atau tidak diizinkan',
    addHint: 'Mengaktifkan peringatan ini',
    matchLabel: 'Seandainya aktif',
    matchCount_other: '{{matchCount, number}} gempa dalam {{count, number}} hari terakhir',
    custom: { title: 'Peringatan khusus', subtitle: 'Atur sendiri magnitudo, area, dan jam' },
  },
  issue: {
    rulesUnreadable: {
      title: 'Peringatan Anda terhenti',
      message: 'Sebagian peringatan tersimpan tidak terbaca. Periksa, lalu tambahkan yang hilang.',
    },
    notificationsOff: {
      title: 'Notifikasi nonaktif',
      message:
        'Peringatan tetap tersimpan, tetapi tidak akan sampai sebelum Anda mengizinkan notifikasi.',
    },
    checksFailing: {
      title: 'Pemeriksaan peringatan gagal',
      message: 'Quakeglass tidak dapat menghubungi USGS maupun EMSC, dan terus mencoba.',
    },
    locationMissing: {
      title_other: '{{count, number}} peringatan Anda terhenti',
      message_other: 'Perlu lokasi Anda, yang tidak pernah keluar dari ponsel ini.',
    },
    areaMissing: {
      title_other: '{{count, number}} peringatan Anda terhenti',
      message_other: 'Tempat yang dipantau tidak lagi tersimpan.',
    },
    proRequired: {
      title_other: '{{count, number}} peringatan Anda terhenti',
      message_other: 'Perlu Pro, yang sudah tidak aktif.',
    },
    backgroundBlocked: {
      title: 'Pemeriksaan latar belakang nonaktif',
      message: 'Peringatan hanya tiba saat Quakeglass terbuka.',
    },
    timeZoneChanged: {
      title: 'Anda baru bepergian?',
      message:
        'Peringatan di dekat Anda masih memakai posisi terakhir. Buka Quakeglass untuk memperbaruinya.',
    },
  },
  banner: {
    undetermined: {
      title: 'Izinkan notifikasi',
      message: 'Quakeglass perlu izin Anda untuk mengabarkan gempa.',
      action: 'Izinkan',
    },
    blockedChannel: {
      title: '“{{channel}}” nonaktif',
      message: 'Notifikasi ini dinonaktifkan di pengaturan ponsel Anda.',
    },
    background: {
      ios: {
        title: 'Penyegaran App di Latar nonaktif',
        message: 'Sebelum diaktifkan, peringatan hanya tiba saat Quakeglass terbuka.',
      },
      android: {
        title: 'Penggunaan baterai di latar belakang dibatasi',
        message:
          'Sebelum diizinkan di bagian Baterai pada pengaturan aplikasi, peringatan hanya tiba saat Quakeglass terbuka.',
      },
    },
    useLocation: 'Gunakan lokasi saya',
    failure: {
      title: 'Peringatan gagal ditampilkan',
      message: 'Quakeglass akan mencoba lagi pada pemeriksaan berikutnya.',
    },
  },
  history: {
    title: 'Peringatan terbaru',
    empty: 'Gempa yang cocok akan tercantum di sini.',
    otherAgencyMagnitude: '{{agency}} mencatat M{{magnitude}}',
    status: {
      sent: 'Terkirim',
      summarized: 'Diringkas',
      deferred: 'Ditunda',
      unsent: 'Tak terkirim',
      withdrawn: 'Ditarik',
    },
  },
  delivery: {
    title: 'Uji peringatan Anda',
    backgroundCheck: 'Pemeriksaan latar terakhir',
    noBackgroundCheck: 'Belum ada',
    failingSince: 'Gagal sejak {{time}}',
    sendTest: 'Kirim notifikasi uji',
    testResult: {
      sent: 'Notifikasi uji terkirim',
      blocked: 'Notifikasi untuk Quakeglass nonaktif.',
      failed: 'Notifikasi uji gagal ditampilkan. Coba lagi.',
    },
  },
};
