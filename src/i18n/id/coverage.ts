import type { Strings } from '../strings';

export const coverage: Strings['coverage'] = {
  loading: 'Memuat periode ini',
  percentage: '{{percentage, number}}%',
  failed: { title: 'Periode ini gagal dimuat', message: 'Periksa koneksi Anda.' },
  partial: { title: 'Periode ini belum lengkap', message: 'Gagal memuat {{dates}}.' },
  sourceFailed: {
    title: '{{agency}} tidak merespons',
    message: 'Laporannya belum termuat.',
    partialMessage: 'Laporannya untuk {{dates}} belum termuat.',
  },
  reduced: 'Lengkap mulai M{{magnitude}}. Gempa yang lebih kecil terlalu banyak untuk disimpan.',
  chartGap: 'Tak lengkap',
};
