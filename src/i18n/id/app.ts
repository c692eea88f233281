import type { Strings } from '../strings';

export const app: Strings['app'] = {
  openUrlFailed: 'Halaman gagal dibuka.',
  proEnded: 'Langganan Pro Anda telah berakhir.',
  proPaused: 'Pro dijeda sampai toko mengonfirmasi langganan Anda.',
  crash: {
    title: 'Terjadi kesalahan',
    message: 'Peringatan, tempat, dan pengaturan Anda tetap tersimpan.',
    action: 'Kembali ke globe',
  },
  storageIssue: {
    writeFailed: 'Perubahan Anda belum tersimpan. Kosongkan sebagian penyimpanan ponsel.',
    unreadable: 'Sebagian data tersimpan tidak terbaca. Periksa peringatan dan tempat Anda.',
    newerFormat:
      'Sebagian data disimpan oleh Quakeglass versi lebih baru. Perbarui aplikasi untuk melihat atau mengubahnya.',
  },
  locationPrompt:
    'Perkiraan lokasi Anda dipakai untuk menampilkan jarak tiap gempa dan membuat peringatan di dekat Anda. Lokasi tidak pernah keluar dari perangkat ini.',
  locationIssue: {
    denied: 'Jarak memerlukan perkiraan lokasi Anda. Lokasi tidak pernah keluar dari ponsel.',
    blocked: 'Lokasi untuk Quakeglass nonaktif di pengaturan ponsel Anda.',
    unavailable: 'Lokasi Anda tidak ditemukan. Pastikan layanan lokasi aktif.',
  },
};
