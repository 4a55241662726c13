export const seasonal = {
  vineRest: {
    title: 'Sistema pali e fili del vigneto',
    body: 'Per potare aspetta che siano cadute tutte le foglie. Intanto pulisci l’irroratrice e mettila al riparo dal gelo.',
  },
  vinePruning: {
    title: 'È tempo di potare la vite',
    body: 'Pota nelle giornate asciutte e senza gelo. Lascia per ultimi i filari di fondovalle: germoglieranno più tardi.',
  },
  vineTying: {
    title: 'Finisci di potare e lega i tralci',
    body: 'Lega prima che le gemme si gonfino: dopo basta un tocco per staccarle. Controlla anche gli ugelli dell’irroratrice.',
  },
  vineBudbreak: {
    title: 'Tieni bassa l’erba tra i filari',
    body: 'I germogli appena nati temono le gelate tardive, e con l’erba bassa il suolo li scalda di più.',
  },
  vineLeaves: {
    title: 'Spollona e scegli i germogli',
    body: 'Togli polloni e germogli doppi: la chioma asciuga prima e si ammala meno.',
  },
  vineFlowering: {
    title: 'Sistema i germogli tra i fili',
    body: 'La fioritura è la fase più delicata. Passa tra i filari ogni due o tre giorni.',
  },
  vineFruitSet: {
    title: 'Dai aria ai grappoli',
    body: 'Cima i germogli e sfoglia solo dal lato del mattino, per non scottare gli acini.',
  },
  vineVeraison: {
    title: 'Dirada i grappoli in ritardo',
    body: 'Se le viti sono cariche, togli i grappoli più indietro: gli altri matureranno meglio.',
  },
  vineRipening: {
    title: 'Segui la maturazione dell’uva',
    body: 'Ogni settimana assaggia gli acini e misura gli zuccheri. Vendemmia con l’uva asciutta.',
  },
  vineAfterHarvest: {
    title: 'Semina il sovescio tra i filari',
    body: 'Favino e orzo trattengono il terreno in inverno. Segna le viti malate finché hanno le foglie.',
  },
  oliveAfterHarvest: {
    title: 'Non lasciare olive nell’oliveto',
    body: 'Nelle olive rimaste sverna la mosca. Toglile, poi lava reti e cassette.',
  },
  oliveRest: {
    title: 'Aspetta a potare gli olivi',
    body: 'I tagli freschi temono il gelo. Intanto affila gli attrezzi e tieni puliti i fossi.',
  },
  olivePruning: {
    title: 'Comincia a potare gli olivi',
    body: 'Passato il gelo forte, apri la chioma nelle giornate asciutte e togli i rami con la rogna.',
  },
  oliveBudbreak: {
    title: 'Pota e concima gli olivi',
    body: 'Le piante ripartono. Pota nelle giornate asciutte e senza gelo, e concima prima di una pioggia leggera.',
  },
  oliveLeaves: {
    title: 'Sfalcia l’erba sotto gli olivi',
    body: 'Si formano le mignole. Trincia erba e ramaglie sane e lasciale a coprire il terreno.',
  },
  oliveFlowering: {
    title: 'Lascia fiorire gli olivi in pace',
    body: 'Evita tagli e trattamenti. Se il terreno è secco e puoi irrigare, l’allegagione ne guadagna.',
  },
  oliveFruitSet: {
    title: 'Non far mancare l’acqua agli olivi',
    body: 'Con la sete le olivine cadono. Tieni bassa l’erba e irriga le piante giovani.',
  },
  olivePitHardening: {
    title: 'Togli i polloni agli olivi',
    body: 'Rubano acqua alle olive, che ora cominciano a fare olio. Già che passi, controlla le trappole.',
  },
  oliveVeraison: {
    title: 'Prepara le reti e prenota il frantoio',
    body: 'L’olio migliore viene quando circa metà delle olive ha cambiato colore.',
  },
  oliveRipening: {
    title: 'Raccogli e frangi in giornata',
    body: 'Raccogli a piante asciutte e usa cassette forate, mai sacchi.',
  },
  gardenJanuary: {
    title: 'Pianifica l’orto dell’anno',
    body: 'Cambia posto a ogni coltura e controlla i semi. Non lavorare la terra bagnata o gelata.',
  },
  gardenFebruary: {
    title: 'Avvia il semenzaio',
    body: 'Semina pomodori, peperoni e melanzane al caldo e in piena luce.',
  },
  gardenMarch: {
    title: 'Prepara le aiuole',
    body: 'Interra il compost quando la terra si sbriciola, poi comincia con patate, carote e insalate.',
  },
  gardenApril: {
    title: 'Abitua le piantine all’aperto',
    body: 'Portale fuori di giorno e riparale la sera: in collina può gelare fino a fine mese.',
  },
  gardenMay: {
    title: 'Trapianta gli ortaggi estivi',
    body: 'Aspetta che le notti siano miti, metti subito i tutori e annaffia al piede.',
  },
  gardenJune: {
    title: 'Pacciama prima del gran caldo',
    body: 'Uno strato di paglia tiene la terra fresca. Lega i pomodori e togli le femminelle.',
  },
  gardenJuly: {
    title: 'Annaffia presto e a fondo',
    body: 'Bagna la terra, non le foglie. È anche il momento di avviare cavoli e finocchi.',
  },
  gardenAugust: {
    title: 'Trapianta l’orto d’inverno',
    body: 'Metti a dimora cavoli, finocchi e scarole verso sera, e ombreggiali per i primi giorni.',
  },
  gardenSeptember: {
    title: 'Semina le verdure d’autunno',
    body: 'Togli le piante esaurite e al loro posto semina spinaci, rucola e cime di rapa.',
  },
  gardenOctober: {
    title: 'Raccogli gli ultimi ortaggi estivi',
    body: 'Ritira zucche e pomodori prima della brina, poi semina fave e piselli.',
  },
  gardenNovember: {
    title: 'Prepara l’orto al freddo',
    body: 'Rincalza finocchi e carciofi e copri con foglie o paglia le aiuole vuote.',
  },
  gardenDecember: {
    title: 'Pianta l’aglio e concima',
    body: 'Metti l’aglio dove l’acqua non ristagna e spargi letame maturo sulle aiuole libere.',
  },
};
