import type { Strings } from '../strings';

export const safety: Strings['safety'] = {
  title: 'Come proteggerti',
  whatToDo: 'Cosa fare',
  topicLabel: 'Situazione',
  topic: { during: 'Durante', after: 'Dopo', coast: 'Sulla costa' },
  footnote:
    'Le indicazioni delle autorità locali hanno la precedenza. Quakeglass non dà allerte precoci né allerte maremoto.',
  safe: 'Sto bene',
  safeMessage: 'Sto bene dopo il terremoto.',
  safeAfterEvent: 'Sto bene dopo il terremoto di M{{magnitude}} ({{place}}).',
  steps: {
    drop: {
      title: 'Abbassati',
      detail: 'Metti mani e ginocchia a terra prima che la scossa ti faccia cadere.',
    },
    cover: {
      title: 'Riparati',
      detail:
        'Proteggi testa e collo sotto un tavolo robusto, o accanto a una parete interna lontano dai vetri.',
    },
    holdOn: {
      title: 'Reggiti',
      detail:
        'Reggiti a ciò che ti ripara fino alla fine della scossa. Non correre fuori e non metterti nel vano di una porta.',
    },
    checkInjuries: {
      title: 'Controlla se ci sono feriti',
      detail: 'Presta le prime cure. Chiama i soccorsi se qualcuno è ferito gravemente.',
    },
    leaveBuilding: {
      title: 'Edificio danneggiato?',
      detail: 'Metti le scarpe ed esci usando le scale. Allontanati bene e non rientrare.',
    },
    expectAftershocks: {
      title: 'Aspettati altre scosse',
      detail: 'Abbassati, riparati e reggiti a ogni scossa.',
    },
    protectFirst: {
      title: 'Prima proteggiti',
      detail: 'Abbassati, riparati e reggiti finché non puoi muoverti in sicurezza.',
    },
    highGround: {
      title: 'Raggiungi un’area elevata',
      detail:
        'Dopo una scossa lunga o forte, raggiungi subito un’area elevata o l’entroterra, a piedi se puoi. Non aspettare un’allerta maremoto.',
    },
    waves: {
      title: 'Resta lì',
      detail:
        'Le onde possono arrivare per ore e la prima può non essere la più grande. Aspetta il cessato allarme delle autorità.',
    },
  },
  notes: {
    bed: { title: 'A letto', detail: 'Mettiti a pancia in giù, con un cuscino su testa e collo.' },
    wheelchair: { title: 'In sedia a rotelle', detail: 'Blocca le ruote. Proteggi testa e collo.' },
    outdoors: {
      title: 'All’aperto',
      detail: 'Allontanati da edifici e linee elettriche, poi abbassati.',
    },
    driving: { title: 'Alla guida', detail: 'Accosta lontano da ponti e cavi. Resta nel veicolo.' },
    nearSea: {
      title: 'Vicino al mare, dopo una scossa lunga o forte',
      detail: 'Raggiungi subito un’area elevata.',
    },
    gas: {
      title: 'Se senti odore di gas',
      detail: 'Non usare fiamme né interruttori. Esci, poi segnala la perdita.',
    },
    trapped: {
      title: 'Se non riesci a uscire',
      detail: 'Copriti la bocca. Manda un messaggio o batti su un tubo.',
    },
    family: {
      title: 'Per contattare i familiari',
      detail: 'Scrivi un messaggio invece di chiamare.',
    },
    seaChange: {
      title: 'Se il mare cambia',
      detail:
        'Se sale o si ritira all’improvviso, o senti un forte rombo, allontanati subito, anche se non hai sentito scosse.',
    },
    noHighGround: {
      title: 'Se non puoi raggiungere un’area elevata',
      detail: 'Sali il più possibile in un edificio alto in cemento armato.',
    },
    boat: {
      title: 'In barca',
      detail:
        'In mare, resta in acque profonde. In porto, lascia la barca e raggiungi un’area elevata.',
    },
  },
};
