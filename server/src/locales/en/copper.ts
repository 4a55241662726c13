export const copper = {
  reasons: {
    dryAndCalm: 'Gusts under 15 km/h, and no rain to wash it off in the next 6 hours.',
    moderateGusts: 'Dry, but with gusts of 15 to 20 km/h: watch for drift.',
    strongGusts: 'Gusts over 20 km/h would blow the spray away.',
    rainDuring: 'Rain during these hours.',
    rainBefore: 'Rain in the 2 hours before: the leaves are still wet.',
    rainAfter: 'Rain in the next 6 hours would wash the copper off.',
    missingData: 'The rain or wind forecast for these hours is missing.',
  },
  warnings: {
    heat: 'Above 30 °C the spray can scorch the leaves.',
    cold: 'Below 5 °C copper can harm green growth.',
    wetLeaves: 'The leaves may be wet: wait until they dry.',
    darkness: 'It is dark for much of this time.',
  },
};
