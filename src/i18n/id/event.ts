import type { Strings } from '../strings';

export const event: Strings['event'] = {
  loading: 'Memuat gempa',
  missing: {
    withdrawn: {
      title: 'Tidak lagi tercantum',
      message:
        'Lembaga telah menarik laporan ini atau merevisinya menjadi di bawah M{{magnitude}}.',
    },
    notFound: {
      title: 'Gempa tidak ditemukan',
      message: 'Laporannya mungkin telah ditarik, atau sudah lebih dari 30 hari.',
    },
    unreachable: {
      title: 'Gempa ini gagal dimuat',
      message: 'Datanya tidak tersimpan di ponsel ini, dan laporan terbaru gagal dimuat.',
    },
  },
  depth: {
    label: 'Kedalaman',
    shallow: 'Dangkal',
    intermediate: 'Menengah',
    deep: 'Dalam',
    aboveSeaLevel: 'Di atas muka laut',
    noValue: '–',
    unknown: 'Tak diketahui',
  },
  distance: {
    label: 'Jarak',
    fromUser: '{{direction}} dari Anda',
    fromTown: '{{direction}} dari {{name}}',
    fromLastPosition: '{{direction}} dari posisi terakhir',
    fromLocation: '{{distance}} {{direction}} dari {{name}}',
    prompt: 'Sejauh apa?',
    enableLocation: 'Gunakan lokasi',
  },
  feltIt: 'Saya rasakan',
  flyTo: 'Ke lokasi',
  openAgencyPage: 'Situs lembaga',
  share: 'Bagikan',
  shareFailed: 'Saat ini tidak dapat membagikan.',
  shareHeadline: '{{kind}}: M{{magnitude}}, {{place}}',
  earthquake: 'Gempa',
  magnitude: 'M{{magnitude}}',
  overlappingEvents: 'Juga di sini',
  details: 'Detail',
  deviceTime: 'Waktu Anda',
  epicenterTime: 'Waktu setempat',
  utcTime: 'UTC',
  coordinates: {
    label: 'Koordinat',
    north: '{{degrees}}° LU',
    south: '{{degrees}}° LS',
    east: '{{degrees}}° BT',
    west: '{{degrees}}° BB',
  },
  report: {
    primary: 'Utama',
    onlyReport: 'Laporan tunggal',
    automatic: 'otomatis',
    reviewed: 'ditinjau',
    epicenterOffset: 'Episenter berselisih {{distance}}',
    sameEpicenter: 'Episenter sama',
    magnitudeDifference:
      'Untuk gempa yang sama ini, {{otherAgency}} mencatat M{{otherMagnitude}} dan {{agency}} M{{magnitude}}. Tiap lembaga mengukurnya sendiri.',
  },
  spokenMagnitudeType: {
    mw: 'magnitudo momen',
    mb: 'magnitudo gelombang badan',
    ms: 'magnitudo gelombang permukaan',
    ml: 'magnitudo lokal',
    md: 'magnitudo durasi',
  },
};
