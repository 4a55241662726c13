export const hazardHours = 'Ore a rischio: {{hours}}.';

/** The digit in each key is the level. */
export const hazards = {
  frost: {
    note0:
      'Tra {{previousDay}} e {{day}} minima di {{minTemperatureC}} °C, {{lowGroundC}} °C nei fondovalle: nessuna gelata.',
    note1:
      'Tra {{previousDay}} e {{day}} minima di {{minTemperatureC}} °C, {{lowGroundC}} °C nei fondovalle: possibile brina nelle conche.',
    note2:
      'Tra {{previousDay}} e {{day}} minima di {{minTemperatureC}} °C, {{lowGroundC}} °C nei fondovalle: la vegetazione tenera può gelare.',
    note3:
      'Tra {{previousDay}} e {{day}} minima di {{minTemperatureC}} °C, {{lowGroundC}} °C nei fondovalle: danni probabili alla vegetazione tenera.',
    action2: 'Copri le piante delicate tra {{previousDay}} e {{day}}',
    action3: 'Difendi le colture dal gelo tra {{previousDay}} e {{day}}',
  },
  winterFrost: {
    note0:
      'Tra {{previousDay}} e {{day}} minima di {{minTemperatureC}} °C, {{lowGroundC}} °C nei fondovalle: nessun danno a viti e olivi.',
    note1:
      'Tra {{previousDay}} e {{day}} minima di {{minTemperatureC}} °C, {{lowGroundC}} °C nei fondovalle: gelata leggera, che viti e olivi sopportano.',
    note2:
      'Tra {{previousDay}} e {{day}} minima di {{minTemperatureC}} °C, {{lowGroundC}} °C nei fondovalle: soffrono ortaggi e olivi giovani.',
    note3:
      'Tra {{previousDay}} e {{day}} minima di {{minTemperatureC}} °C, {{lowGroundC}} °C nei fondovalle: la corteccia degli olivi può spaccarsi.',
    action2: 'Copri le piante giovani tra {{previousDay}} e {{day}}',
    action3: 'Ripara piante e tubi dal gelo tra {{previousDay}} e {{day}}',
  },
  hail: {
    note0: 'Non sono previsti temporali da grandine.',
    note1: 'Possibili temporali: non si esclude grandine isolata.',
    note2: 'Previsti temporali forti: la grandine può ferire foglie e frutti.',
    note3: 'Previsti temporali violenti: la grandine può compromettere il raccolto.',
    action2: 'Stendi le reti prima dei temporali di {{day}}',
    action3: 'Ripara colture e mezzi dalla grandine di {{day}}',
  },
  drought: {
    note0: 'Riserva d’acqua del suolo: {{reservePct}}%. Basta a viti e olivi.',
    note1:
      'Riserva d’acqua del suolo: {{reservePct}}%. Se non piove, orto e piante giovani hanno bisogno d’acqua.',
    note2:
      'Riserva d’acqua del suolo: {{reservePct}}%, dopo tre mesi di piogge scarse. Soffrono anche le piante adulte.',
    note3:
      'Riserva d’acqua del suolo: {{reservePct}}%, dopo tre mesi quasi senza pioggia. Il raccolto è a rischio.',
    action2: 'Irriga la sera, a partire dalle piante giovani',
    action3: 'Fai un’irrigazione di soccorso',
  },
  wildfire: {
    note0: 'Indice di pericolo {{fireWeatherIndex}}: un fuoco si propaga con difficoltà.',
    note1: 'Indice di pericolo {{fireWeatherIndex}}: l’erba secca può prendere fuoco.',
    note2:
      'Indice di pericolo {{fireWeatherIndex}}: con la vegetazione secca un fuoco corre veloce.',
    note3:
      'Indice di pericolo {{fireWeatherIndex}}: basta una scintilla per un incendio difficile da fermare.',
    action2: 'Non accendere fuochi e tieni puliti i confini',
    action3: 'Evita fuochi e lavori che fanno scintille',
  },
  flood: {
    note0:
      'Pioggia: {{dailyRainMm}} mm nel giorno, {{threeDayRainMm}} mm in tre giorni. Nessun allagamento atteso.',
    note1:
      'Pioggia: {{dailyRainMm}} mm nel giorno, {{threeDayRainMm}} mm in tre giorni. Possibili ristagni.',
    note2:
      'Pioggia: {{dailyRainMm}} mm nel giorno, {{threeDayRainMm}} mm in tre giorni. Possibili allagamenti ed erosione.',
    note3:
      'Pioggia: {{dailyRainMm}} mm nel giorno, {{threeDayRainMm}} mm in tre giorni. Possibili piene e frane: segui gli avvisi della Protezione civile.',
    action2: 'Libera i fossi e non entrare in campo con i mezzi',
    action3: '{{day}} stai lontano da torrenti e pendii ripidi',
  },
  wind: {
    note0: 'Raffiche fino a {{gustKmh}} km/h: nessun danno atteso.',
    note1: 'Raffiche fino a {{gustKmh}} km/h: possono sollevare teli e reti.',
    note2: 'Raffiche fino a {{gustKmh}} km/h: possono spezzare rami e scoprire i tunnel.',
    note3: 'Raffiche fino a {{gustKmh}} km/h: possono abbattere alberi e filari.',
    action2: 'Fissa teli e tutori per il vento di {{day}}',
    action3: 'Fissa tutto e {{day}} stai lontano dagli alberi',
  },
  dust: {
    note0: 'Polvere fino a {{dustUgPerM3}} µg/m³: nessun effetto sulle colture.',
    note1: 'Polvere fino a {{dustUgPerM3}} µg/m³: cielo velato e un leggero deposito sulle foglie.',
    note2:
      'Polvere fino a {{dustUgPerM3}} µg/m³: sporca foglie e frutti e irrita le vie respiratorie.',
    note3:
      'Polvere fino a {{dustUgPerM3}} µg/m³: aria malsana e deposito abbondante sulle colture.',
    action2: 'Limita i lavori all’aperto di {{day}} per la polvere',
    action3: 'Rimanda i lavori all’aperto di {{day}}',
  },
};
