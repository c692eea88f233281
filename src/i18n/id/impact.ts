import type { Strings } from '../strings';

export const impact: Strings['impact'] = {
  title: 'Dampak',
  source: 'Perkiraan USGS, guncangan saja',
  level: {
    green: {
      title: 'Tingkat dampak hijau',
      meaning: 'Kecil kemungkinan ada korban dan kerusakan.',
    },
    yellow: { title: 'Tingkat dampak kuning', meaning: 'Mungkin ada korban atau kerusakan.' },
    orange: {
      title: 'Tingkat dampak oranye',
      meaning: 'Kemungkinan besar ada korban atau kerusakan signifikan.',
    },
    red: {
      title: 'Tingkat dampak merah',
      meaning: 'Kemungkinan besar banyak korban atau kerusakan luas.',
    },
    pending: { title: 'Dampak sedang ditinjau', meaning: 'USGS sedang memeriksa perkiraannya.' },
  },
  exposure: {
    about: {
      VI: 'Sekitar {{people}} orang mengalami guncangan kuat atau lebih',
      V: 'Sekitar {{people}} orang mengalami guncangan sedang',
      IV: 'Sekitar {{people}} orang mengalami guncangan ringan',
    },
    atLeast: {
      VI: 'Setidaknya {{people}} orang mengalami guncangan kuat atau lebih',
      V: 'Setidaknya {{people}} orang mengalami guncangan sedang',
      IV: 'Setidaknya {{people}} orang mengalami guncangan ringan',
    },
    lowerBound: 'setidaknya {{people}}',
  },
  millions_other: '{{millions}} juta',
  spokenPeople: 'Penduduk: {{people}}',
  towns: { title: 'Kota utama', distance: 'Jarak', people: 'Penduduk' },
  feltReports: {
    title_other: '{{count, number}} laporan dirasakan',
    strongest: 'Terkuat yang dilaporkan: {{strength}}',
    source: 'Dikirim masyarakat ke USGS',
  },
  legend: {
    shakeMap: 'ShakeMap USGS',
    estimated: 'Perkiraan guncangan',
    rupture: 'Bidang rekahan',
    summary:
      'Peta menampilkan guncangan menurut USGS, dari intensitas {{minimum, number}} sampai {{maximum, number}} dari 10.',
    estimatedSummary:
      'Peta menampilkan perkiraan guncangan, dari intensitas {{minimum, number}} sampai {{maximum, number}} dari 10.',
  },
  status: {
    noMapYet: 'Belum ada peta guncangan',
    usualDelay: 'USGS biasanya perlu sekitar setengah jam',
    failed: 'Detail lain gagal dimuat',
    estimatedForNow: 'Guncangan masih berupa perkiraan',
    incomplete: 'Sebagian mungkin tidak ada atau sudah usang',
  },
  mechanism: {
    title: 'Jenis gempa',
    beachball: 'Mekanisme sumber',
    motion: 'Gerak sesar',
    strikeSlip: {
      name: 'Sesar geser',
      description: 'Batuan di kedua sisi sesar bergeser mendatar',
    },
    reverse: { name: 'Sesar naik', description: 'Satu sisi sesar terdorong ke atas sisi lainnya' },
    normal: { name: 'Sesar turun', description: 'Batuan meregang dan satu sisi turun' },
  },
  coast: {
    title: 'Merasakan guncangan lama atau kuat di dekat pantai?',
    advice: 'Segera ke tempat tinggi atau jauhi pantai. Jangan menunggu pengumuman resmi.',
    bulletins: 'Buletin tsunami resmi',
    disclaimer: 'Quakeglass tidak dapat mengetahui apakah ada tsunami.',
    noCenter: 'Ikuti arahan pihak berwenang setempat.',
    steps: 'Tindakan di pantai',
    center: {
      noaa: 'Pusat Peringatan Tsunami AS (NOAA)',
      jma: 'Badan Meteorologi Jepang, untuk pantai Jepang',
      bmkg: 'BMKG, untuk pantai Indonesia',
      phivolcs: 'PHIVOLCS, untuk pantai Filipina',
      incois: 'Pusat Peringatan Dini Tsunami India (INCOIS)',
      ingv: 'Pusat Peringatan Tsunami INGV, Italia',
      koeri: 'Observatorium Kandilli, Turki',
      ipma: 'IPMA, Portugal',
    },
  },
  about: {
    title: 'Tentang angka ini',
    magnitude: {
      title: 'Magnitudo',
      body: 'Ukuran gempa itu sendiri. Tiap lembaga mengukurnya sendiri dan merevisinya saat data bertambah, sehingga angkanya bisa berselisih beberapa persepuluh.',
    },
    defaultDepth: {
      title: 'Kedalaman',
      body: 'Kedalaman {{depth}} sering kali nilai bawaan lembaga, bukan hasil pengukuran.',
    },
    shaking: {
      title: 'Guncangan',
      body: 'Seberapa kuat tanah bergerak di suatu tempat, dalam skala MMI (Modified Mercalli Intensity). ShakeMap USGS menggabungkan data alat, laporan dirasakan, dan model. Tanpa itu, Quakeglass memperkirakannya dari magnitudo dan jarak, dan bisa meleset satu tingkat atau lebih. Tanah lunak bisa berguncang jauh lebih kuat dari perkiraan.',
    },
    rupture: {
      title: 'Bidang rekahan',
      body: 'Garis putih di peta adalah model USGS untuk bagian sesar yang bergeser, dilihat dari atas. Guncangan kuat terjadi di sepanjang bidang itu, bukan hanya di episenter.',
    },
    impact: {
      title: 'Dampak',
      body: 'Perkiraan USGS untuk guncangan saja, tidak termasuk tsunami dan tanah longsor. “Setidaknya” menandai tingkat yang meluas ke luar peta. Jumlah penduduk kota berasal dari GeoNames.',
    },
    sequence: {
      title: 'Gempa susulan',
      body: 'Dikelompokkan menurut jarak dan waktu dari gempa yang termuat. Banyak gempa di bawah M{{magnitude}} luput dari catatan lembaga. Tren bukan prakiraan, dan gempa lebih besar masih bisa terjadi.',
    },
    forecast: {
      title: 'Prakiraan',
      body: 'Peluang dari USGS berlaku untuk tanggal yang tertera, dihitung sejak prakiraan dibuat. Tidak ada yang dapat memprediksi waktu atau tempat gempa.',
    },
    mechanism: {
      title: 'Mekanisme sumber',
      body: 'Sumber gempa dilihat dari atas, dengan utara di bagian atas. Batuan mula-mula terdorong ke luar di kuadran gelap dan tertarik ke dalam di kuadran terang. Sesarnya bisa salah satu dari dua garis pemisahnya. Gambar balok hanya menunjukkan jenis gerakan.',
    },
  },
};
