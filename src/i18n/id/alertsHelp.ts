import type { Strings } from '../strings';

export const alertsHelp: Strings['alertsHelp'] = {
  title: 'Cara kerja peringatan',
  warning: {
    title: 'Bukan peringatan dini',
    message:
      'Peringatan tiba beberapa menit setelah guncangan, dan sama sekali bukan peringatan tsunami. Jika merasakan gempa, segera bertindak dan ikuti arahan pihak berwenang setempat.',
    action: 'Langkah keselamatan',
  },
  basicsTitle: 'Yang perlu diketahui',
  troubleshootingTitle: 'Jika peringatan terlambat atau tidak tiba',
  topics: {
    timing: {
      title: 'Ponsel Anda yang memeriksa',
      body: 'Saat terbuka, Quakeglass memeriksa USGS dan EMSC di setiap pembaruan. Saat tertutup, ponsel Anda yang menentukan waktunya: paling cepat tiap 15 menit, dan kadang berselang beberapa jam.',
    },
    once: {
      title: 'Sekali untuk tiap gempa',
      body: 'Laporan dari salah satu lembaga dapat memicu peringatan. Jika magnitudo direvisi atau laporan ditarik, notifikasi dikoreksi tanpa suara. Filter Anda tidak memengaruhi peringatan.',
    },
    swarms: {
      title: 'Gempa susulan diringkas',
      body: 'Satu area memberi hingga tiga notifikasi dalam enam jam. Sisanya masuk ringkasan senyap, kecuali ada yang lebih besar, sangat besar, atau mengguncang tempat yang Anda pantau.',
    },
    shaking: {
      title: 'Guncangan kuat dari jauh tetap dihitung',
      body: 'Gempa di luar radius atau wilayah peringatan tetap dikabarkan jika guncangan di area itu diperkirakan kuat.',
    },
    quietHours: {
      title: 'Tak ada yang hilang di jam senyap',
      body: 'Peringatan ditunda, lalu tiba pada pemeriksaan pertama sesudahnya. Ada opsi agar guncangan kuat langsung dikabarkan. Saat bepergian, waktunya mengikuti jam ponsel Anda.',
    },
    location: {
      title: 'Lokasi Anda tetap di ponsel ini',
      body: '“Di dekat saya” memakai tempat Anda terakhir membuka Quakeglass. Buka aplikasi setelah bepergian, atau pantau tempat tersimpan.',
    },
    ios: {
      battery: {
        title: 'Izinkan Penyegaran App di Latar',
        body: 'Aktifkan untuk Quakeglass di Pengaturan. Mode Daya Rendah akan menjedanya.',
      },
      forceQuit: {
        title: 'Biarkan Quakeglass di pengalih app',
        body: 'Jika Anda menutupnya dari sana, iOS menghentikan pemeriksaan sampai Anda membukanya lagi.',
      },
    },
    android: {
      battery: {
        title: 'Izinkan penggunaan baterai di latar belakang',
        body: 'Di pengaturan aplikasi, atur Baterai ke Tidak dibatasi. Penghemat Baterai menunda pemeriksaan.',
      },
      forceQuit: {
        title: 'Hindari Paksa berhenti',
        body: 'Di kebanyakan ponsel, Quakeglass boleh ditutup dengan digeser. Setelah Paksa berhenti, pemeriksaan baru berlanjut saat Anda membukanya lagi.',
      },
    },
    doNotDisturb: {
      title: 'Periksa mode Jangan Ganggu',
      body: 'Mode ini membisukan peringatan, kecuali Anda membuat pengecualian untuk Quakeglass.',
    },
  },
};
