import type { Strings } from '../strings';

export const safety: Strings['safety'] = {
  title: 'Langkah keselamatan',
  whatToDo: 'Harus apa?',
  topicLabel: 'Situasi',
  topic: { during: 'Saat gempa', after: 'Sesudah', coast: 'Di pantai' },
  footnote:
    'Utamakan arahan pihak berwenang setempat. Quakeglass tidak memberikan peringatan dini maupun peringatan tsunami.',
  safe: 'Saya aman',
  safeMessage: 'Saya aman setelah gempa.',
  safeAfterEvent: 'Saya aman setelah gempa M{{magnitude}} ({{place}}).',
  steps: {
    drop: { title: 'Merunduk', detail: 'Bertumpulah pada tangan dan lutut sebelum Anda terjatuh.' },
    cover: {
      title: 'Berlindung',
      detail:
        'Lindungi kepala dan leher di bawah meja yang kokoh, atau di dekat dinding dalam yang jauh dari kaca.',
    },
    holdOn: {
      title: 'Berpegangan',
      detail:
        'Pegang erat benda tempat Anda berlindung sampai guncangan berhenti. Jangan lari ke luar atau berdiri di ambang pintu.',
    },
    checkInjuries: {
      title: 'Periksa apakah ada yang terluka',
      detail: 'Beri pertolongan pertama. Minta bantuan jika ada yang luka berat.',
    },
    leaveBuilding: {
      title: 'Bangunan rusak?',
      detail:
        'Pakai sepatu dan keluar lewat tangga. Menjauhlah dari bangunan dan jangan masuk lagi.',
    },
    expectAftershocks: {
      title: 'Waspadai gempa susulan',
      detail: 'Merunduk, berlindung, dan berpegangan setiap kali ada guncangan.',
    },
    protectFirst: {
      title: 'Lindungi diri dahulu',
      detail: 'Merunduk, berlindung, dan berpegangan sampai Anda bisa bergerak dengan aman.',
    },
    highGround: {
      title: 'Pergi ke tempat tinggi',
      detail:
        'Setelah guncangan lama atau kuat, segera ke tempat tinggi atau jauhi pantai, berjalan kaki jika bisa. Jangan menunggu peringatan tsunami.',
    },
    waves: {
      title: 'Tetap di sana',
      detail:
        'Gelombang bisa datang selama berjam-jam, dan yang pertama belum tentu yang terbesar. Tunggu pernyataan resmi bahwa ancaman berakhir.',
    },
  },
  notes: {
    bed: { title: 'Di tempat tidur', detail: 'Tengkurap, tutupi kepala dan leher dengan bantal.' },
    wheelchair: { title: 'Di kursi roda', detail: 'Kunci roda. Lindungi kepala dan leher.' },
    outdoors: {
      title: 'Di luar ruangan',
      detail: 'Jauhi bangunan dan kabel listrik, lalu merunduk.',
    },
    driving: {
      title: 'Saat mengemudi',
      detail: 'Menepilah, jauh dari jembatan dan kabel. Tetap di dalam mobil.',
    },
    nearSea: {
      title: 'Di dekat laut, setelah guncangan lama atau kuat',
      detail: 'Segera pergi ke tempat tinggi.',
    },
    gas: {
      title: 'Jika tercium bau gas',
      detail: 'Jangan menyalakan api atau menyentuh sakelar. Keluar, lalu laporkan.',
    },
    trapped: {
      title: 'Jika Anda terjebak',
      detail: 'Tutupi mulut. Kirim pesan, atau pukul-pukul pipa.',
    },
    family: { title: 'Menghubungi keluarga', detail: 'Kirim pesan, jangan menelepon.' },
    seaChange: {
      title: 'Jika laut berubah',
      detail:
        'Jika air tiba-tiba naik atau surut, atau terdengar gemuruh keras, segera pergi meski Anda tidak merasakan gempa.',
    },
    noHighGround: {
      title: 'Jika tempat tinggi tak terjangkau',
      detail: 'Naiklah setinggi mungkin di gedung tinggi dari beton bertulang.',
    },
    boat: {
      title: 'Di perahu',
      detail:
        'Di laut, tetaplah di perairan dalam. Di pelabuhan, tinggalkan perahu dan pergi ke tempat tinggi.',
    },
  },
};
