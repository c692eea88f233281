import type { Strings } from '../strings';

export const terms: Strings['terms'] = {
  title: 'Ketentuan penggunaan',
  subtitle: 'Yang perlu diketahui tentang Quakeglass.',
  topics: {
    warning: {
      title: 'Bukan peringatan dini',
      body: 'Gempa dan peringatan muncul beberapa menit setelah kejadian, dan peringatan bisa terlambat atau tidak tiba sama sekali. Dalam keadaan darurat, dan untuk peringatan tsunami, ikuti arahan pihak berwenang setempat.',
    },
    accuracy: {
      title: 'Angka bisa berubah',
      body: 'Lembaga dapat merevisi dan menarik laporan. Guncangan dan garis peta hanyalah perkiraan. Semuanya disediakan apa adanya sebagai informasi, bukan untuk keputusan keselamatan, teknik, atau asuransi.',
    },
    renewal: {
      title: 'Pro diperpanjang otomatis',
      body: 'Akun toko Anda ditagih saat mulai berlangganan, lalu tiap bulan atau tahun. Untuk menghentikan pembayaran berikutnya, batalkan di akun toko paling lambat 24 jam sebelum periode berakhir. Menghapus aplikasi tidak membatalkan langganan.',
    },
    cancellation: {
      title: 'Jika Anda membatalkan',
      body: 'Pro tetap aktif sampai akhir periode yang sudah dibayar, dan filter serta peringatan Anda tidak dihapus. Pengembalian dana ditangani toko.',
    },
    rights: {
      title: 'Hak Anda',
      body: 'Ketentuan lisensi standar dari toko tempat Anda mendapatkan Quakeglass juga berlaku. Tidak ada ketentuan di sini yang membatasi hak Anda sebagai konsumen.',
    },
  },
};
