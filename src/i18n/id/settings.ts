import type { Strings } from '../strings';

export const settings: Strings['settings'] = {
  title: 'Pengaturan',
  subscription: {
    label: 'Langganan',
    none: 'Pemutar, pencarian, tanpa iklan, dll.',
    active: 'Aktif. Lihat atau batalkan paket',
    expired: 'Berakhir. Perpanjang untuk membuka lagi',
    unverified: 'Dijeda sampai toko mengonfirmasi',
    pending: 'Menunggu persetujuan',
  },
  restoreResult: {
    restored: 'Quakeglass Pro telah dipulihkan.',
    nothingToRestore: 'Tak ada yang bisa dipulihkan. Akun toko ini tidak memiliki langganan aktif.',
    unreachable: 'Toko tidak dapat dihubungi. Periksa koneksi Anda, lalu coba lagi.',
  },
  display: 'Tampilan',
  language: { title: 'Bahasa', system: 'Ikuti ponsel' },
  units: { title: 'Satuan', km: 'Kilometer', mi: 'Mil' },
  theme: { title: 'Tema', system: 'Sistem', light: 'Terang', dark: 'Gelap' },
  plates: 'Lempeng dan sesar',
  haptics: 'Haptik',
  locationSection: 'Lokasi dan tempat',
  useLocation: 'Gunakan lokasi saya',
  locationStatus: {
    notRequested: 'Untuk jarak dan peringatan di dekat Anda',
    off: 'Untuk jarak dan peringatan di dekat Anda',
    denied: 'Tidak diizinkan. Aktifkan untuk ditanya lagi',
    blocked: 'Tidak diizinkan di pengaturan ponsel',
    locating: 'Mencari lokasi Anda',
    unavailable: 'Tidak ditemukan. Periksa layanan lokasi',
    active: 'Perkiraan, disimpan di ponsel ini',
  },
  about: 'Tentang',
  version: 'Quakeglass {{version}}',
  tagline: 'Gempa terkini di globe',
};
