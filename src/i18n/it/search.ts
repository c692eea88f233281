import type { Strings } from '../strings';

export const search: Strings['search'] = {
  field: 'Cerca luoghi e regioni',
  placeholder: 'Luogo, anno, coordinate',
  correction: 'Risultati per “{{correction}}”',
  mostActive: 'Zone più attive',
  regions: 'Regioni',
  towns: 'Luoghi',
  earthquakes: 'Terremoti',
  otherEarthquakes: 'Altri terremoti',
  filteredCount_one: '{{count, number}} nel filtro',
  filteredCount_many: '{{count, number}} nel filtro',
  filteredCount_other: '{{count, number}} nel filtro',
  hiddenCount_one: '{{count, number}} fuori dal filtro',
  hiddenCount_many: '{{count, number}} fuori dal filtro',
  hiddenCount_other: '{{count, number}} fuori dal filtro',
  upTo: 'fino a',
  noEvents: 'Nessuno nel filtro',
  strongest: 'magnitudo massima {{magnitude}}',
  start: {
    title: 'Trova un luogo',
    message: 'Cerca una località, un Paese, una zona come l’Himalaya o delle coordinate.',
  },
  noResults: {
    title: 'Nessun risultato per “{{query}}”',
    message:
      'Controlla l’ortografia o prova un luogo più grande nei dintorni. Aggiungi un anno per trovare un terremoto del passato.',
    action: 'Cancella ricerca',
  },
  outOfRange: {
    title: 'Queste coordinate non sono sulla mappa',
    message: 'Indica prima la latitudine, da −90 a 90, poi la longitudine, da −180 a 180.',
  },
  townsFailed: 'Impossibile caricare l’elenco delle località',
  regionPicker: { title: 'Regione', field: 'Cerca regioni', worldwide: 'Tutto il mondo' },
  includesTown: 'Include {{townName}}',
};
