import type { Strings } from '../strings';

export const savedLocations: Strings['savedLocations'] = {
  count_other: '{{count, number}} dari {{limit, number}} tempat',
  add: 'Tambah tempat',
  footnote:
    'Gempa di dekat tempat-tempat ini ditampilkan dengan jarak dan perkiraan guncangannya, dan tiap tempat bisa dipantau dengan peringatan. Data tempat Anda tidak pernah keluar dari ponsel ini.',
  empty: {
    title: 'Belum ada tempat tersimpan',
    message: 'Tambahkan rumah atau kota keluarga Anda untuk melihat perkiraan guncangan di sana.',
  },
  deleteLabel: 'Hapus {{name}}',
  deleteTitle: 'Hapus {{name}}?',
  deleteMessage_other:
    'Peringatan {{ruleNames}} memantau tempat ini, dan akan dijeda sampai Anda memilih area lain.',
  ruleName: '“{{name}}”',
  deleted: '{{name}} dihapus',
  undo: 'Urungkan',
  searchLabel: 'Cari kota',
  searchPlaceholder: 'Kota atau koordinat',
  searchPrompt: {
    title: 'Kota mana saja',
    message:
      'Ketik nama kota, atau koordinat seperti 42.63,\u00a013.29. Pencarian berfungsi offline.',
  },
  renameLabel: 'Ganti nama {{name}}',
  nameDialog: {
    addTitle: 'Namai tempat ini',
    renameTitle: 'Ganti nama tempat ini',
    field: 'Nama',
    placeholder: 'Rumah',
  },
  saved: 'Tersimpan',
  errors: {
    duplicate: '{{name}} sudah tersimpan.',
    limitReached:
      'Anda bisa menyimpan hingga {{limit, number}} tempat. Hapus satu untuk menambah lagi.',
    emptyName: 'Masukkan nama.',
    longName: 'Gunakan paling banyak {{maxLength, number}} karakter.',
    duplicateName: 'Nama ini sudah dipakai tempat lain.',
    readOnly:
      'Tempat Anda disimpan oleh Quakeglass versi lebih baru. Perbarui aplikasi untuk mengubahnya.',
  },
};
