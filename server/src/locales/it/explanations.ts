export const factors = {
  rain24Hours: { name: 'Pioggia in 24 ore', unit: 'mm' },
  rain48Hours: { name: 'Pioggia in 48 ore', unit: 'mm' },
  meanTemperature: { name: 'Temperatura media', unit: '°C' },
  meanTemperature3Days: { name: 'Temperatura media di 3 giorni', unit: '°C' },
  minTemperature: { name: 'Minima della notte', unit: '°C' },
  maxTemperature: { name: 'Temperatura massima', unit: '°C' },
  maxTemperature7Days: { name: 'Massime della settimana', unit: '°C' },
  wetTemperature: { name: 'Temperatura con il bagnato', unit: '°C' },
  heatLimit: { name: 'Caldo non eccessivo', unit: '°C' },
  wetHours: { name: 'Bagnatura delle foglie', unit: 'h' },
  wetHoursAfterRain: { name: 'Bagnatura dopo la pioggia', unit: 'h' },
  favourableHours: { name: 'Ore di fila tra 21 e 30 °C', unit: 'h' },
  pressureIndex: { name: 'Pressione dell’oidio', unit: 'punti' },
  degreeDays: { name: 'Caldo accumulato da gennaio', unit: 'gradi giorno' },
  shootLength: { name: 'Germogli (stima)', unit: 'cm' },
  stageSusceptibility: { name: 'Sensibilità in questa fase', unit: '%' },
  openWounds: { name: 'Esposizione a ferite (stima)', unit: '%' },
};

/** A sentence can quote a factor of its assessment through the placeholder with that id. */
export const reasons = {
  incompleteData: 'Mancano alcuni dati meteo: il livello può essere più alto.',
  vineDormant: 'La vite è a riposo: non ci sono foglie né grappoli da attaccare.',
  vineHarvested: 'Il periodo della vendemmia è finito: l’uva non è più in pericolo.',
  berriesResistant: 'Dall’invaiatura in poi gli acini non si infettano più.',
  shortWetness: '{{day}} le foglie restano bagnate troppo poco per un’infezione.',
  downyShortShoots: 'I germogli sono sotto i 10 cm: la prima infezione non può ancora partire.',
  downyRuleNotMet:
    '{{day}} non scatta la regola dei tre dieci: servono 10 mm di pioggia in 24 ore con almeno 10 °C.',
  downyPrimary:
    '{{day}} scatta la regola dei tre dieci: {{rain24Hours}} mm di pioggia in 24 ore con {{meanTemperature}} °C.',
  downySecondary:
    '{{day}} le foglie restano bagnate abbastanza perché dalle macchie già presenti partano nuove infezioni.',
  downyIncubation: 'È in incubazione l’infezione portata da una pioggia recente.',
  downySymptomDate: 'Le macchie sono attese intorno a {{symptomDate}}.',
  downySymptomsDelayed: 'È presto per dire quando compariranno le macchie.',
  powderyLowPressure:
    'Le ultime giornate sono poco adatte all’oidio, che vuole 6 ore di fila tra 21 e 30 °C.',
  powderyMediumPressure:
    'Alcune delle ultime giornate hanno favorito l’oidio, con 6 ore di fila tra 21 e 30 °C.',
  powderyHighPressure:
    'Dopo più giornate con molte ore tra 21 e 30 °C, l’oidio si moltiplica in fretta.',
  powderyEarlyStage: 'La fase più delicata comincia solo due settimane prima della fioritura.',
  powderyCriticalStage: 'Nelle settimane intorno alla fioritura i grappoli sono molto sensibili.',
  powderyLateStage: 'Ingrossando, gli acini diventano meno sensibili.',
  powderyAscospores:
    'La pioggia di {{day}} ({{rain24Hours}} mm) libera le spore che hanno svernato nella corteccia.',
  botrytisNoBunches: 'I grappoli non sono ancora formati.',
  botrytisDry: 'La vegetazione resta asciutta, e la muffa ha bisogno di molte ore di bagnato.',
  botrytisInfection:
    '{{day}} si arriva a {{wetHours}} ore di bagnato con {{wetTemperature}} °C: bastano alla muffa per infettare.',
  botrytisNearInfection: '{{day}} le foglie restano bagnate quasi quanto basta per un’infezione.',
  botrytisCold: 'Una bagnatura così lunga compensa la temperatura bassa.',
  botrytisResistantStage: 'In questa fase, però, i grappoli sono meno sensibili.',
  mothBeforeFlights: 'Non ha ancora fatto abbastanza caldo per il primo volo.',
  mothFirstFlight: 'Il caldo accumulato indica il primo volo, che depone sui grappolini.',
  mothBetweenFlights: 'Un volo si è esaurito e per il prossimo serve altro caldo.',
  mothSecondFlight: 'Il caldo accumulato indica il secondo volo: le larve forano gli acini verdi.',
  mothThirdFlight:
    'Il caldo accumulato indica il terzo volo: le larve forano gli acini e aprono la strada alla muffa.',
  mothAfterPeak: 'Il terzo volo non è al culmine, ma qualche adulto depone ancora.',
  flyNoFruit: 'Non ci sono olive in cui la mosca possa deporre.',
  flySoftPit: 'Finché il nocciolo è tenero, la mosca punge di rado.',
  flyReceptiveFruit: 'Le olive sono recettive.',
  flyFavourable:
    'Le olive sono recettive, e con {{meanTemperature3Days}} °C di media la mosca vola e depone.',
  flySlowedByHeat:
    'Le massime della settimana, in media di {{maxTemperature7Days}} °C, rallentano la mosca ma non la fermano.',
  flySlowedByCold:
    'Con {{meanTemperature3Days}} °C di media la mosca rallenta, ma nelle ore miti depone ancora.',
  flyHeat:
    'Il caldo frena la mosca: le massime della settimana sono in media di {{maxTemperature7Days}} °C.',
  flyCold:
    'Con {{meanTemperature3Days}} °C di media fa troppo fresco, e la mosca depone poco o nulla.',
  peacockNoRain: 'Non è prevista una pioggia che sparga le spore sulle foglie.',
  peacockInfection:
    'Dopo la pioggia, {{day}} si arriva a {{wetHoursAfterRain}} ore di bagnato con {{wetTemperature}} °C: bastano al fungo per infettare.',
  peacockTemperature:
    '{{day}} le foglie restano bagnate a lungo, ma a {{wetTemperature}} °C il fungo non infetta.',
  peacockSummer: 'In piena estate, però, la malattia è quasi ferma.',
  peacockWinter: 'In inverno, però, la malattia avanza lentamente.',
  knotFewWounds: 'In questo periodo le piante hanno poche ferite da cui il batterio può entrare.',
  knotPruningWounds: 'Nella stagione della potatura il batterio entra dai tagli freschi.',
  knotLeafScars: 'Cadono le foglie vecchie, e il batterio entra dalle cicatrici.',
  knotHarvestWounds: 'La raccolta ferisce i rametti, e il batterio entra da lì.',
  knotFrostWounds: 'Il gelo di questi giorni può spaccare la corteccia, e il batterio entra da lì.',
  knotHailWounds:
    'La grandine possibile in questi giorni ferisce i rami, e il batterio entra da lì.',
  knotRain: 'La pioggia tra {{previousDay}} e {{day}} ({{rain48Hours}} mm) lo diffonde.',
  knotLightRain:
    'La pioggia leggera tra {{previousDay}} e {{day}} ({{rain48Hours}} mm) lo porta solo alle ferite vicine.',
  knotDry: 'Con poca o nessuna pioggia fatica a diffondersi.',
  gardenMinimum: 'Nella notte tra {{previousDay}} e {{day}} la minima è di {{minTemperature}} °C.',
  gardenNoFrost: 'Le prossime due notti restano sopra la soglia di danno.',
  gardenLowGround: 'È sopra la soglia di danno, ma con il cielo sereno nelle conche può brinare.',
  gardenTenderCrops: 'Dai 2 °C in giù può brinare al suolo, e le piante delicate si rovinano.',
  gardenHardyCrops:
    'Le insalate soffrono la brina; gli ortaggi invernali reggono fino a circa -4 °C.',
};
