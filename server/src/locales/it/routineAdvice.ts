/** Levels 0 and 1. */
export const routineAdvice = {
  outOfSeason: {
    shortAction: 'Fuori stagione',
    action: 'In questo periodo non serve alcun intervento.',
  },
  downyShortShoots: {
    shortAction: 'Germogli ancora corti: aspetta',
    action:
      'È presto per trattare. Prepara l’irroratrice e misura i germogli: il pericolo comincia a 10 cm.',
  },
  downyLow: {
    shortAction: 'Nessun intervento',
    action:
      'Non serve trattare. Quando passi tra i filari, guarda se le foglie hanno macchie d’olio.',
  },
  downyMonitor: {
    shortAction: 'Cerca le macchie d’olio sulle foglie',
    action:
      'Cerca le macchie d’olio sulle foglie. Quelle già presenti possono diffondersi anche con la sola rugiada: se ne trovi, tieni protetta la vegetazione.',
  },
  downySpreading: {
    shortAction: 'Se vedi macchie, rinnova la protezione',
    action:
      'Le macchie già presenti possono diffondersi. Guarda sotto le foglie: se trovi muffa bianca, rinnova la protezione con il rame.',
  },
  downyLate: {
    shortAction: 'Controlla le foglie più giovani',
    action:
      'Le macchie già presenti possono diffondersi alle foglie giovani. Cima le femminelle colpite: dall’invaiatura di norma non si tratta più.',
  },
  powderyLow: {
    shortAction: 'Nessun intervento',
    action: 'Non serve trattare. Tieni d’occhio i filari dove l’oidio si è già visto.',
  },
  powderyMonitor: {
    shortAction: 'Controlla le foglie in ombra',
    action:
      'Cerca una patina bianca nelle parti in ombra della chioma. Se la trovi, o se l’anno scorso hai avuto oidio, mantieni la protezione con lo zolfo.',
  },
  powderyLate: {
    shortAction: 'Guarda raspi e foglie',
    action:
      'Di norma non si tratta più. Guarda raspi e foglie e segna i filari colpiti: in primavera partirai da quelli.',
  },
  botrytisLow: {
    shortAction: 'Nessun intervento',
    action: 'Non serve trattare. Una chioma arieggiata resta la difesa migliore.',
  },
  botrytisCanopy: {
    shortAction: 'Tieni arieggiata la chioma',
    action: 'Togli i germogli in eccesso e tieni bassa l’erba, così i grappoli asciugano prima.',
  },
  botrytisBunches: {
    shortAction: 'Controlla i grappoli più compatti',
    action:
      'Cerca acini spaccati o ammuffiti nei grappoli più compatti e togli le foglie che li tengono umidi.',
  },
  mothTraps: {
    shortAction: 'Installa le trappole',
    action: 'Installa le trappole a feromoni, così vedrai l’inizio del primo volo.',
  },
  mothFirstFlight: {
    shortAction: 'Primo volo: controlla le trappole',
    action:
      'Conta le catture una volta a settimana. La prima generazione fa pochi danni e non si tratta.',
  },
  mothMonitor: {
    shortAction: 'Conta le catture ogni settimana',
    action:
      'Non serve trattare. Rinnova fondi ed erogatori delle trappole e continua a contare le catture.',
  },
  mothLate: {
    shortAction: 'Cerca gli acini forati',
    action: 'Fino alla vendemmia cerca gli acini forati e toglili: è da lì che entra la muffa.',
  },
  flyTraps: {
    shortAction: 'Installa le trappole',
    action: 'Non serve trattare. Installa le trappole prima che il nocciolo indurisca.',
  },
  flyLow: {
    shortAction: 'Basta controllare le trappole',
    action:
      'Non serve trattare. Controlla le trappole ogni settimana: con il tempo mite la mosca riparte.',
  },
  flyMonitor: {
    shortAction: 'Controlla trappole e punture',
    action:
      'Controlla le trappole ogni settimana. Se le catture salgono, apri 100 olive e cerca uova e larve.',
  },
  flyHarvest: {
    shortAction: 'Non ritardare la raccolta',
    action: 'Se hai ancora olive sulla pianta, cerca le punture e non ritardare la raccolta.',
  },
  peacockLow: {
    shortAction: 'Nessun intervento',
    action: 'Non serve trattare. Una chioma aperta asciuga prima e si ammala meno.',
  },
  peacockMonitor: {
    shortAction: 'Cerca le macchie sulle foglie basse',
    action:
      'Cerca macchie tonde con l’alone giallo sulle foglie basse e segna le piante colpite: saranno le prime da proteggere.',
  },
  knotLow: {
    shortAction: 'Nessun intervento',
    action:
      'Non serve trattare. Se tagli rami con tubercoli, fallo con l’asciutto e disinfetta gli attrezzi.',
  },
  knotPruning: {
    shortAction: 'Non potare con il bagnato',
    action:
      'Non potare finché le piante sono bagnate. Lascia per ultime quelle con tubercoli e disinfetta gli attrezzi.',
  },
  knotFlowering: {
    shortAction: 'Evita tagli e ferite',
    action:
      'In fioritura evita i tagli. Segna i rami con tubercoli: li toglierai in estate, con l’asciutto.',
  },
  knotHarvest: {
    shortAction: 'Non raccogliere con il bagnato',
    action:
      'Raccogli solo a piante asciutte e non battere i rami: ogni ferita è una porta per la rogna.',
  },
  gardenLow: {
    shortAction: 'Non serve coprire',
    action: 'Non serve coprire l’orto nelle prossime due notti.',
  },
  gardenLowGround: {
    shortAction: 'Copri solo nei fondovalle',
    action:
      'Se l’orto è in una conca o in un fondovalle, nelle sere serene copri le piante più delicate.',
  },
  gardenPrepare: {
    shortAction: 'Tieni pronti i teli',
    action:
      'Tieni pronto il tessuto non tessuto e rimanda i trapianti delicati. Se l’orto è in una conca, copri le piantine la sera.',
  },
  gardenWinter: {
    shortAction: 'Copri insalate e semenzai',
    action:
      'La sera copri insalate, finocchi e semenzai con il tessuto non tessuto. Verze, aglio e fave resistono da soli.',
  },
};
