/** Levels 2 and 3. */
export const urgentAdvice = {
  downyBeforeRain: {
    headline: 'Proteggi il vigneto prima della pioggia di {{day}}',
    shortAction: '{{day}} piove: proteggi prima',
    action:
      'Proteggi foglie e grappoli con il rame prima della pioggia di {{day}}, salvo che l’ultimo trattamento sia recente e non dilavato.',
  },
  downyAfterRain: {
    headline: 'Rinnova la protezione del vigneto dopo la pioggia',
    shortAction: 'Dopo la pioggia rinnova la protezione',
    action:
      'La pioggia infettante è già arrivata. Il rame non cura le infezioni avviate ma evita le prossime: rinnovalo appena le foglie sono asciutte.',
  },
  downyLate: {
    headline: 'Cerca la peronospora sulle foglie giovani della vite',
    shortAction: 'Togli le femminelle colpite',
    action:
      'La peronospora è segnalata in zona e le macchie possono diffondersi. Togli le femminelle colpite: la vendemmia è vicina, meglio non trattare.',
  },
  powderyProtect: {
    headline: 'Tieni il vigneto protetto dall’oidio',
    shortAction: 'Mantieni la protezione con lo zolfo',
    action:
      'Tieni i grappoli protetti con lo zolfo, agli intervalli indicati in etichetta. Tratta nelle ore fresche: sopra i 30 °C lo zolfo può ustionare la vite.',
  },
  botrytisShoots: {
    headline: 'Dirada i germogli del vigneto contro la muffa',
    shortAction: 'Controlla germogli e grappolini',
    action:
      'Con tanto bagnato la muffa può attaccare germogli e grappolini. A piante asciutte togli le parti imbrunite e i germogli in eccesso.',
  },
  botrytisFlowering: {
    headline: 'Arieggia i grappoli del vigneto contro la muffa',
    shortAction: 'Sfoglia intorno ai grappoli',
    action:
      'Intorno alla fioritura la muffa entra nei grappoli senza farsi vedere. A piante asciutte togli le foglie che li coprono, ed evita l’azoto.',
  },
  botrytisBunches: {
    headline: 'Sfoglia il vigneto e togli gli acini guasti',
    shortAction: 'Sfoglia e togli gli acini guasti',
    action:
      'Sfoglia intorno ai grappoli e togli gli acini spaccati o ammuffiti. Se tratti, rispetta il tempo di carenza.',
  },
  botrytisHarvest: {
    headline: 'Controlla l’uva e valuta di anticipare la vendemmia',
    shortAction: 'Valuta di anticipare la vendemmia',
    action:
      'Togli i grappoli ammuffiti. Se la muffa avanza e l’uva è quasi matura, anticipa la vendemmia.',
  },
  mothSample: {
    headline: 'Cerca la tignoletta su 100 grappoli del vigneto',
    shortAction: 'Controlla trappole e 100 grappoli',
    action:
      'Controlla le trappole e cerca uova e acini forati su 100 grappoli. Valuta un trattamento solo se ne trovi e le catture salgono.',
  },
  flySample: {
    headline: 'Cerca la mosca su 100 olive',
    shortAction: 'Cerca le larve in 100 olive',
    action:
      'Apri 10 olive per pianta su 10 piante. Intervieni solo se almeno 4–5 su 100 hanno uova o larve vive, e rispetta il tempo di carenza.',
  },
  flyHarvest: {
    headline: 'Controlla le olive: se c’è mosca, raccogli subito',
    shortAction: 'Se trovi larve, anticipa la raccolta',
    action:
      'Apri 10 olive per pianta su 10 piante. Se almeno 4–5 su 100 hanno uova o larve vive, anticipa la raccolta e porta le olive al frantoio in giornata.',
  },
  peacockBeforeRain: {
    headline: 'Proteggi gli olivi prima della pioggia di {{day}}',
    shortAction: '{{day}} piove: proteggi prima',
    action:
      'Se le foglie basse hanno macchie e non hai trattato nelle ultime settimane, proteggi la chioma con il rame prima della pioggia di {{day}}.',
  },
  peacockAfterRain: {
    headline: 'Dopo la pioggia, proteggi gli olivi con macchie',
    shortAction: 'Se vedi macchie, proteggi la chioma',
    action:
      'La pioggia infettante è già arrivata. Se le foglie basse hanno macchie e non hai trattato nelle ultime settimane, dai il rame appena la chioma è asciutta.',
  },
  peacockFlowering: {
    headline: 'Segna gli olivi con macchie sulle foglie',
    shortAction: 'Tratta solo dopo la fioritura',
    action:
      'In fioritura non trattare, per non danneggiare i fiori. Segna le piante con macchie e proteggile dopo l’allegagione.',
  },
  peacockHarvest: {
    headline: 'Proteggi gli olivi appena finita la raccolta',
    shortAction: 'Tratta solo dopo la raccolta',
    action:
      'Con le olive sulla pianta non trattare. Segna le piante con macchie e proteggile appena finita la raccolta.',
  },
  knotWounds: {
    headline: 'Disinfetta le ferite degli olivi',
    shortAction: 'Non potare e disinfetta le ferite',
    action:
      'Non potare con il bagnato. Se ci sono tagli freschi o ferite da gelo o grandine, disinfettali con il rame a piante asciutte.',
  },
  knotFlowering: {
    headline: 'Evita tagli e ferite agli olivi in fiore',
    shortAction: 'Evita tagli e ferite',
    action:
      'Evita ogni taglio e non trattare i fiori. Segna i rami feriti e disinfettali appena finita la fioritura.',
  },
  knotHarvest: {
    headline: 'Non raccogliere le olive con le piante bagnate',
    shortAction: 'Raccogli solo a piante asciutte',
    action:
      'Non raccogliere finché le piante sono bagnate e non battere i rami. Disinfetta le ferite solo a raccolta finita.',
  },
  gardenCover: {
    headline: 'Copri l’orto nella notte tra {{previousDay}} e {{day}}',
    shortAction: 'Copri tra {{previousDay}} e {{day}}',
    action:
      'Nella notte tra {{previousDay}} e {{day}} tieni le piantine sotto il tessuto non tessuto e i vasi al riparo. Scopri al mattino e ripeti finché dura il freddo.',
  },
  gardenHardFrost: {
    headline: 'Copri tutto l’orto tra {{previousDay}} e {{day}}',
    shortAction: 'Gelo forte: copri tutto l’orto',
    action:
      'Nella notte tra {{previousDay}} e {{day}} copri anche gli ortaggi invernali, metti paglia al piede dei carciofi e svuota i tubi dell’acqua.',
  },
};

/** Appended to the action at level 3. */
export const veryHighAdvice = {
  downy_mildew: 'Comincia dai filari più bassi e umidi.',
  powdery_mildew: 'Con questa pressione usa l’intervallo più breve.',
  botrytis: 'Non rimandare: comincia dai filari più fitti.',
  berry_moth: 'Ripeti il controllo dopo 3–4 giorni.',
  olive_fly: 'Ripeti il controllo dopo 3–4 giorni.',
  peacock_spot: 'Comincia dagli oliveti di fondovalle.',
  olive_knot: 'Comincia dalle piante giovani.',
  garden_frost: 'Usa un doppio telo.',
};
