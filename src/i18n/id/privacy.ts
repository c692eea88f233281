import type { Strings } from '../strings';

export const privacy: Strings['privacy'] = {
  title: 'Privasi',
  subtitle: 'Quakeglass tidak mengumpulkan data pribadi.',
  topics: {
    tracking: {
      title: 'Tanpa akun, tanpa pelacakan',
      body: 'Tidak ada login, analitik, maupun jaringan iklan. Satu-satunya iklan adalah iklan kami sendiri, untuk Pro.',
    },
    location: {
      title: 'Lokasi Anda tetap di sini',
      body: 'Jika diizinkan, aplikasi membaca perkiraan lokasi Anda saat terbuka, dan menyimpan yang terakhir untuk jarak dan peringatan. Lokasi tidak pernah dikirim ke mana pun. Nonaktifkan “Gunakan lokasi saya” untuk menghapusnya.',
    },
    records: {
      title: 'Begitu pula yang Anda simpan',
      body: 'Peringatan, tempat, filter, dan pengaturan disimpan di ponsel ini dan tidak ikut dicadangkan ke cloud. Semuanya terhapus jika aplikasi dihapus.',
    },
    agencies: {
      title: 'Yang dilihat lembaga',
      body: 'Data gempa datang langsung dari USGS dan EMSC. Seperti situs web lain, mereka melihat alamat IP Anda dan apa yang diminta: periode dan magnitudo. Riwayat, Tren, dan tampilan kedalaman mengunduh data seluruh dunia, lalu memilah area Anda di ponsel ini. Pencarian tidak pernah keluar dari ponsel.',
    },
    details: {
      title: 'Saat Anda membuka suatu gempa',
      body: 'Peta guncangan dan dampaknya berasal dari USGS, sehingga USGS tahu gempa mana yang Anda buka. Tidak ada permintaan untuk gempa yang tidak Anda buka. Peta diunduh utuh, dan guncangan di tempat Anda dihitung di ponsel ini.',
    },
    purchases: {
      title: 'Pembelian',
      body: 'Toko aplikasi di ponsel Anda menangani pembayaran menurut kebijakan privasinya sendiri. Quakeglass tahu apakah Anda berlangganan, tetapi tidak tahu nama atau data kartu Anda.',
    },
  },
};
