import type { Strings } from '../strings';

export const archive: Strings['archive'] = {
  loading: 'Memuat riwayat',
  failed: { title: 'Riwayat gagal dimuat', message: 'Periksa koneksi Anda.', action: 'Coba lagi' },
  paused: {
    title: 'Unduhan terhenti',
    message: '{{percentage, number}}% riwayat sudah terunduh.',
    action: 'Lanjutkan',
  },
  storage: {
    section: 'Penyimpanan',
    title: 'Riwayat gempa',
    empty: 'Belum ada unduhan',
    size: '{{megabytes}} MB, untuk dipakai offline',
    clearTitle: 'Hapus riwayat gempa?',
    clearMessage:
      'Riwayat diunduh lagi saat diperlukan. Peringatan, tempat, dan data 30 hari terakhir tetap ada.',
    clearFailed: 'Riwayat gempa gagal dihapus.',
  },
};
