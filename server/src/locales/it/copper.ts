export const copper = {
  reasons: {
    dryAndCalm: 'Raffiche sotto i 15 km/h e nessuna pioggia che dilavi nelle 6 ore dopo.',
    moderateGusts: 'Asciutto, ma con raffiche tra 15 e 20 km/h: attenzione alla deriva.',
    strongGusts: 'Raffiche oltre i 20 km/h: il prodotto si disperde.',
    rainDuring: 'Pioggia in queste ore.',
    rainBefore: 'Pioggia nelle 2 ore prima: le foglie sono ancora bagnate.',
    rainAfter: 'Pioggia nelle 6 ore dopo: il rame verrebbe dilavato.',
    missingData: 'Mancano le previsioni di pioggia o vento per queste ore.',
  },
  warnings: {
    heat: 'Oltre i 30 °C il trattamento può bruciare le foglie.',
    cold: 'Sotto i 5 °C il rame può danneggiare la vegetazione.',
    wetLeaves: 'Le foglie possono essere bagnate: aspetta che asciughino.',
    darkness: 'Per buona parte di queste ore è buio.',
  },
};
