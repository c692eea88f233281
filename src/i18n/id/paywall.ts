import type { Strings } from '../strings';

export const paywall: Strings['paywall'] = {
  title: 'Quakeglass Pro',
  tagline: 'Lihat seluruh bumi bergerak.',
  activeTagline: 'Langganan Anda aktif.',
  welcomeTitle: 'Selamat datang di Pro',
  welcomeTagline: 'Semua fitur terbuka. Terima kasih.',
  feature: {
    longPeriod: {
      title: 'Lihat sebulan penuh',
      message: 'Tampilkan 7 atau 30 hari terakhir di globe dan daftar.',
    },
    customRange: {
      title: 'Pilih tanggal apa saja',
      message: 'Telusuri gempa pada hari, minggu, atau bulan yang telah lalu.',
    },
    lowMagnitude: {
      title: 'Atur minimum sendiri',
      message: 'Mulai filter dari M{{magnitude}} atau lebih, dengan kelipatan {{step}}.',
    },
    regionFilter: {
      title: 'Ikuti satu wilayah',
      message: 'Batasi globe dan daftar pada satu negara atau zona gempa.',
    },
    search: {
      title: 'Cari di seluruh bumi',
      message: 'Temukan kota, wilayah, atau gempa dari namanya.',
    },
    playback: {
      title: 'Saksikan waktu berjalan',
      message: 'Putar ulang gempa sehari, sebulan, atau seabad di globe.',
    },
    sequenceReplay: {
      title: 'Putar ulang gempa susulan',
      message: 'Lihat rangkaian gempa menyebar, satu demi satu.',
    },
    tilt: {
      title: 'Miringkan globe',
      message: 'Rendahkan sudut pandang dan susuri gunung serta palung.',
    },
    depthView: {
      title: 'Lihat ke bawah permukaan',
      message: 'Lihat gempa di kedalaman aslinya, mengikuti lempeng yang menunjam.',
    },
    history: {
      title: 'Lihat posisinya dalam sejarah',
      message: 'Bandingkan gempa ini dengan yang terbesar di sekitarnya sejak 1900.',
    },
    placeHistory: {
      title: 'Kenali riwayat suatu tempat',
      message: 'Lihat sebulan penuh, serta gempa terbesar di sekitarnya sejak 1900.',
    },
    townPage: {
      title: 'Cek kota mana saja',
      message: 'Lihat gempa terkini dan lampau di dekat kota yang Anda cari.',
    },
    trends: {
      title: 'Apakah bulan ini tidak biasa?',
      message: 'Bandingkan jumlah gempa terkini dengan kisaran biasanya.',
    },
    export: {
      title: 'Bawa datanya',
      message: 'Ekspor daftar atau Tren sebagai file CSV untuk spreadsheet apa pun.',
    },
    moreRules: {
      title: 'Pantau lebih banyak tempat',
      message: 'Simpan hingga 10 peringatan: untuk rumah, keluarga, dan gempa besar.',
    },
    lowAlertMagnitude: {
      title: 'Ketahui gempa lebih kecil',
      message: 'Buat peringatan untuk magnitudo berapa pun mulai M{{magnitude}}.',
    },
    feltAlerts: {
      title: 'Semua yang bisa terasa',
      message: 'Terima peringatan meski guncangan di lokasi Anda diperkirakan hanya lemah.',
    },
    noAds: {
      title: 'Hanya Anda dan bumi',
      message: 'Hilangkan iklan, dan dapatkan data gempa baru tiap menit.',
    },
  },
  benefit: {
    playback: 'Putar sehari, sebulan, atau seabad',
    depth: 'Miringkan globe, lihat ke bawahnya',
    history: 'Riwayat semua kota sejak 1900',
    trends: 'Tren dan ekspor ke spreadsheet',
    filters: 'Semua filter, plus pencarian',
    alerts: '10 peringatan, untuk yang bisa terasa',
    noAds: 'Tanpa iklan, lebih aktual, desain kaca',
  },
  plansLabel: 'Paket',
  loadingPlans: 'Memuat harga',
  saving: 'Hemat {{percent, number}}%',
  pricePerMonth: '{{price}} per bulan',
  billedMonthly: 'Ditagih bulanan',
  plan: {
    yearly: {
      name: 'Tahunan',
      subscribe: 'Langganan {{price}}/tahun',
      renewal: 'Diperpanjang tiap tahun sampai dibatalkan di toko.',
    },
    monthly: {
      name: 'Bulanan',
      subscribe: 'Langganan {{price}}/bulan',
      renewal: 'Diperpanjang tiap bulan sampai dibatalkan di toko.',
    },
  },
  purchasing: 'Menunggu toko',
  restore: 'Pulihkan pembelian',
  restoring: 'Memulihkan…',
  terms: 'Syarat',
  privacy: 'Privasi',
  notice: {
    unreachable: {
      title: 'Toko tidak dapat dihubungi',
      message: 'Periksa koneksi dan pastikan Anda sudah masuk ke akun toko.',
    },
    pending: {
      title: 'Menunggu persetujuan',
      message: 'Pro terbuka otomatis setelah pembayaran disetujui.',
    },
    canceled: { title: 'Pembelian dibatalkan', message: 'Anda tidak dikenai biaya.' },
    refused: {
      title: 'Toko menolak pembelian',
      message: 'Periksa metode pembayaran di akun toko Anda, lalu coba lagi.',
    },
    nothingToRestore: {
      title: 'Tak ada yang bisa dipulihkan',
      message: 'Akun toko ini tidak memiliki langganan aktif.',
    },
    expired: {
      title: 'Langganan Anda telah berakhir',
      message: 'Filter dan peringatan Anda tetap tersimpan. Berlangganan untuk memakainya lagi.',
    },
    unverified: {
      title: 'Pro dijeda',
      message:
        'Sudah 7 hari toko belum mengonfirmasinya. Sambungkan ke internet, lalu ketuk Pulihkan pembelian.',
    },
  },
  status: {
    plan: 'Paket',
    paidUntil: 'Dibayar hingga',
    lastVerified: 'Dikonfirmasi toko',
    manage: 'Kelola atau batalkan',
    done: 'Selesai',
  },
  houseAd: { badge: 'Iklan', message: 'Putar 30 hari, tanpa iklan', action: 'Lihat Pro' },
};
