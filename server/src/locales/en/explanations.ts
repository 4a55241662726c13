export const factors = {
  rain24Hours: { name: 'Rain in 24 hours', unit: 'mm' },
  rain48Hours: { name: 'Rain in 48 hours', unit: 'mm' },
  meanTemperature: { name: 'Mean temperature', unit: '°C' },
  meanTemperature3Days: { name: '3-day mean temperature', unit: '°C' },
  minTemperature: { name: 'Night minimum', unit: '°C' },
  maxTemperature: { name: 'Maximum temperature', unit: '°C' },
  maxTemperature7Days: { name: 'Highs over the week', unit: '°C' },
  wetTemperature: { name: 'Temperature while wet', unit: '°C' },
  heatLimit: { name: 'Not too hot', unit: '°C' },
  wetHours: { name: 'Leaf wetness', unit: 'h' },
  wetHoursAfterRain: { name: 'Leaf wetness after rain', unit: 'h' },
  favourableHours: { name: 'Hours in a row at 21–30 °C', unit: 'h' },
  pressureIndex: { name: 'Mildew pressure', unit: 'points' },
  degreeDays: { name: 'Warmth since January', unit: 'degree days' },
  shootLength: { name: 'Shoots (estimate)', unit: 'cm' },
  stageSusceptibility: { name: 'Susceptibility at this stage', unit: '%' },
  openWounds: { name: 'Exposure to wounds (estimate)', unit: '%' },
};

export const reasons = {
  incompleteData: 'Some weather data is missing, so the level may be higher.',
  vineDormant: 'The vines are dormant, with no leaves or bunches to attack.',
  vineHarvested: 'Harvest time is over, so the grapes are no longer at risk.',
  berriesResistant: 'Berries can no longer be infected once they change colour.',
  shortWetness: 'On {{day}} the leaves are not wet for long enough for an infection.',
  downyShortShoots: 'The shoots are under 10 cm, so the first infection cannot start yet.',
  downyRuleNotMet:
    'The 10-10-24 rule is not met on {{day}}: it takes 10 mm of rain in 24 hours at 10 °C or more.',
  downyPrimary:
    'The 10-10-24 rule is met on {{day}}: {{rain24Hours}} mm of rain in 24 hours at {{meanTemperature}} °C.',
  downySecondary: 'On {{day}} the leaves stay wet long enough for existing spots to infect others.',
  downyIncubation: 'An infection from recent rain is incubating.',
  downySymptomDate: 'Spots are expected around {{symptomDate}}.',
  downySymptomsDelayed: 'It is too early to say when spots will appear.',
  powderyLowPressure:
    'Recent days have not suited powdery mildew, which needs 6 hours in a row at 21–30 °C.',
  powderyMediumPressure:
    'Some recent days have favoured powdery mildew, with 6 hours in a row at 21–30 °C.',
  powderyHighPressure:
    'After several days with many hours at 21–30 °C, powdery mildew multiplies fast.',
  powderyEarlyStage: 'The most delicate stage starts only two weeks before flowering.',
  powderyCriticalStage: 'Bunches are very susceptible in the weeks around flowering.',
  powderyLateStage: 'Berries become less susceptible as they swell.',
  powderyAscospores:
    '{{day}}’s rain ({{rain24Hours}} mm) releases the spores that overwintered in the bark.',
  botrytisNoBunches: 'The bunches have not formed yet.',
  botrytisDry: 'The canopy stays dry, and grey mould needs many hours of wetness.',
  botrytisInfection:
    'Wetness reaches {{wetHours}} hours at {{wetTemperature}} °C on {{day}}, enough for grey mould to infect.',
  botrytisNearInfection: 'On {{day}} the leaves stay wet almost long enough for an infection.',
  botrytisCold: 'Such long wetness makes up for the low temperature.',
  botrytisResistantStage: 'At this stage, though, the bunches are less susceptible.',
  mothBeforeFlights: 'It has not yet been warm enough for the first flight.',
  mothFirstFlight:
    'The warmth so far points to the first flight, which lays on the flower clusters.',
  mothBetweenFlights: 'One flight is over, and the next needs more warmth.',
  mothSecondFlight:
    'The warmth so far points to the second flight, whose larvae bore into green berries.',
  mothThirdFlight:
    'The warmth so far points to the third flight, whose larvae bore into berries and let mould in.',
  mothAfterPeak: 'The third flight is not at its peak, but some adults are still laying.',
  flyNoFruit: 'There are no olives for the fly to lay in.',
  flySoftPit: 'The fly rarely stings while the pit is soft.',
  flyReceptiveFruit: 'The olives are open to attack.',
  flyFavourable:
    'The olives are open to attack, and at a mean of {{meanTemperature3Days}} °C the fly is active and laying.',
  flySlowedByHeat:
    'The week’s highs average {{maxTemperature7Days}} °C, which slows the fly but does not stop it.',
  flySlowedByCold:
    'A mean of {{meanTemperature3Days}} °C slows the fly down, but it still lays in the mild hours.',
  flyHeat: 'Heat holds the fly back: the week’s highs average {{maxTemperature7Days}} °C.',
  flyCold: 'A mean of {{meanTemperature3Days}} °C is too cool, so the fly lays few eggs or none.',
  peacockNoRain: 'No rain that would splash spores onto the leaves is forecast.',
  peacockInfection:
    'After rain, wetness reaches {{wetHoursAfterRain}} hours at {{wetTemperature}} °C on {{day}}, enough for the fungus to infect.',
  peacockTemperature:
    'The leaves stay wet for many hours on {{day}}, but the fungus does not infect at {{wetTemperature}} °C.',
  peacockSummer: 'In high summer, though, the disease is almost inactive.',
  peacockWinter: 'In winter, though, the disease advances slowly.',
  knotFewWounds: 'At this time of year the trees have few wounds for the bacteria to enter.',
  knotPruningWounds: 'In the pruning season the bacteria enter through fresh cuts.',
  knotLeafScars: 'Old leaves are falling, and the bacteria enter through the scars.',
  knotHarvestWounds: 'Picking wounds the twigs, and the bacteria enter there.',
  knotFrostWounds: 'This spell of frost can split the bark, and the bacteria enter there.',
  knotHailWounds: 'Hail around these dates can wound the branches, and the bacteria enter there.',
  knotRain: 'Rain over {{previousDay}} and {{day}} ({{rain48Hours}} mm) spreads them.',
  knotLightRain:
    'Light rain over {{previousDay}} and {{day}} ({{rain48Hours}} mm) carries them only to nearby wounds.',
  knotDry: 'With little or no rain they hardly spread.',
  gardenMinimum:
    'The minimum from {{previousDay}} night to {{day}} morning is {{minTemperature}} °C.',
  gardenNoFrost: 'The next two nights stay above the damage threshold.',
  gardenLowGround:
    'That is above the damage threshold, but hollows can get ground frost under a clear sky.',
  gardenTenderCrops: 'At 2 °C or below, ground frost can form and ruin tender plants.',
  gardenHardyCrops: 'Salads suffer from ground frost; winter vegetables withstand about -4 °C.',
};
