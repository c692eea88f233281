import { formatMapCapitals } from '@/i18n/tectonicFormat';

describe('formatMapCapitals', () => {
  it.each([
    ['en', 'Juan de Fuca Plate', 'JUAN DE FUCA\nPLATE'],
    ['tr', 'Filipin Denizi Levhası', 'FİLİPİN DENİZİ\nLEVHASI'],
    ['id', 'Lempeng Amerika Utara', 'LEMPENG\nAMERIKA UTARA'],
    ['el', 'Πλάκα Βόρειας Αμερικής', 'ΠΛΑΚΑ\nΒΟΡΕΙΑΣ ΑΜΕΡΙΚΗΣ'],
  ] as const)('keeps the proper name on one line in %s', (language, name, expected) => {
    expect(formatMapCapitals(name, language)).toBe(expected);
  });
});
