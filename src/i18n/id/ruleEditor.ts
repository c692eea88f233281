import type { Strings } from '../strings';

export const ruleEditor: Strings['ruleEditor'] = {
  newTitle: 'Peringatan baru',
  editTitle: 'Edit peringatan',
  save: 'Simpan peringatan',
  name: { label: 'Nama', placeholder: 'Rumah, Keluarga…' },
  magnitude: {
    title: 'Magnitudo',
    thumb: 'Magnitudo minimum',
    value: 'M{{magnitude}} ke atas',
    freeLimit: 'Di bawah M{{magnitude}} perlu Pro',
    effects: [
      'Terasa hanya di dekat episenter',
      'Terasa luas, jarang merusak',
      'Bisa merusak bangunan rapuh',
      'Bisa berakibat kerusakan berat',
      'Bisa menghancurkan area luas',
    ],
  },
  area: {
    title: 'Area',
    nearMe: 'Di dekat saya',
    savedLocation: 'Dekat tempat tersimpan',
    region: 'Di suatu wilayah',
    anywhere: 'Di mana saja',
    locating: 'Mencari lokasi…',
    needsLocation: 'Perlu lokasi',
    addLocation: 'Tambah tempat',
  },
  nearMeUnavailable: {
    title: '“Di dekat saya” perlu lokasi Anda',
    off: 'Lokasi dinonaktifkan di Quakeglass.',
    denied: 'Izin lokasi ditolak.',
    blocked: 'Izin lokasi ditolak di pengaturan ponsel Anda.',
    unavailable: 'Ponsel Anda tidak dapat menemukan posisinya.',
  },
  reach: {
    title: 'Dasar peringatan',
    distance: 'Jarak',
    shaking: 'Guncangan',
    distanceFootnote:
      'Gempa yang lebih jauh juga dikabarkan jika guncangan di pusat area diperkirakan kuat.',
    shakingFootnote:
      'Guncangan diperkirakan dari magnitudo, kedalaman, dan jarak. Tanah lunak bisa berguncang jauh lebih kuat.',
    level: {
      III: {
        title: 'Lemah atau lebih',
        subtitle: 'Juga gempa dalam radius {{radius}} yang dilaporkan terasa oleh banyak orang',
      },
      IV: { title: 'Ringan atau lebih', subtitle: 'Piring dan jendela berderik' },
      V: { title: 'Sedang atau lebih', subtitle: 'Orang terbangun dan benda berjatuhan' },
      VI: { title: 'Kuat atau lebih', subtitle: 'Perabot bergeser dan kerusakan bisa terjadi' },
    },
  },
  radius: { label: 'Radius' },
  quietHours: {
    title: 'Jam senyap',
    subtitle: 'Peringatan tiba sesudahnya',
    quietStart: 'Dari',
    quietEnd: 'Sampai',
    confirm: 'Atur waktu',
    exception: {
      title: 'Tetap kabarkan guncangan kuat',
      nearMe: 'Mulai {{level}} MMI di lokasi Anda',
      savedLocation: 'Mulai {{level}} MMI di tempat ini',
      region: 'Mulai {{level}} MMI di wilayah ini',
      anywhere: 'Mulai {{level}} MMI di lokasi Anda atau tempat tersimpan',
    },
  },
  matches: {
    count_zero: 'Tak ada gempa yang cocok sejak {{date}}',
    count_other: 'Cocok dengan {{count, number}} gempa sejak {{date}}',
    noEvents: 'Belum ada data gempa untuk menguji peringatan ini',
    noPosition: 'Perlu lokasi Anda, yang tidak pernah keluar dari ponsel ini',
    noArea: 'Lengkapi area untuk melihat gempa terkini yang cocok',
  },
  errors: {
    nameEmpty: 'Beri nama peringatan ini.',
    nameTooLong: 'Gunakan paling banyak {{maxNameLength, number}} karakter.',
    nearMeMissing: 'Izinkan lokasi, atau pilih area lain.',
    savedLocationMissing: 'Pilih tempat.',
    regionMissing: 'Pilih wilayah.',
    radiusInvalid: 'Masukkan jarak dari {{minRadius}} sampai {{maxRadius}}.',
    timesEqual: 'Awal dan akhir jam senyap harus berbeda.',
  },
  delete: {
    label: 'Hapus peringatan',
    title: 'Hapus “{{name}}”?',
    message: 'Anda tidak akan lagi menerima notifikasi dari peringatan ini.',
  },
  discard: {
    title: 'Buang perubahan?',
    message: 'Perubahan belum disimpan.',
    confirm: 'Buang',
    cancel: 'Lanjut edit',
  },
};
