export const urgentAdvice = {
  downyBeforeRain: {
    headline: 'Protect the vineyard before {{day}}’s rain',
    shortAction: 'Rain on {{day}}: protect first',
    action:
      'Protect leaves and bunches with copper before {{day}}’s rain, unless your last spray is recent and has not been washed off.',
  },
  downyAfterRain: {
    headline: 'Renew the vineyard’s protection after the rain',
    shortAction: 'Renew protection after the rain',
    action:
      'The infecting rain has already come. Copper does not cure an infection but prevents the next ones: renew it as soon as the leaves are dry.',
  },
  downyLate: {
    headline: 'Check young vine leaves for downy mildew',
    shortAction: 'Remove affected side shoots',
    action:
      'Downy mildew is reported nearby and the spots can spread. Remove affected side shoots: harvest is near, so avoid spraying.',
  },
  powderyProtect: {
    headline: 'Keep the vineyard protected from powdery mildew',
    shortAction: 'Keep up the sulphur protection',
    action:
      'Keep the bunches protected with sulphur, at the intervals on the label. Spray in the cool hours: it can scorch above 30 °C.',
  },
  botrytisShoots: {
    headline: 'Thin the vine shoots against grey mould',
    shortAction: 'Check shoots and flower clusters',
    action:
      'After so much wetness, mould can attack shoots and flower clusters. When the vines are dry, remove browned parts and surplus shoots.',
  },
  botrytisFlowering: {
    headline: 'Open up the vine canopy against grey mould',
    shortAction: 'Pull leaves around the bunches',
    action:
      'Around flowering, mould enters the bunches unseen. When the vines are dry, pull the leaves that cover them, and avoid nitrogen.',
  },
  botrytisBunches: {
    headline: 'Pull vine leaves and remove damaged berries',
    shortAction: 'Pull leaves, remove damaged berries',
    action:
      'Pull the leaves around the bunches and remove split or mouldy berries. If you spray, observe the pre-harvest interval.',
  },
  botrytisHarvest: {
    headline: 'Check the grapes and consider picking early',
    shortAction: 'Consider picking early',
    action:
      'Remove mouldy bunches. If the mould is spreading and the grapes are nearly ripe, pick early.',
  },
  mothSample: {
    headline: 'Check 100 grape bunches for berry moth',
    shortAction: 'Check the traps and 100 bunches',
    action:
      'Check the traps, and look for eggs and holed berries on 100 bunches. Consider a treatment only if you find some and catches are rising.',
  },
  flySample: {
    headline: 'Check 100 olives for fruit fly',
    shortAction: 'Check 100 olives for larvae',
    action:
      'Cut open 10 olives from each of 10 trees. Treat only if at least 4–5 in 100 have eggs or live larvae, and observe the pre-harvest interval.',
  },
  flyHarvest: {
    headline: 'Check the olives: if the fly is there, pick now',
    shortAction: 'If you find larvae, pick early',
    action:
      'Cut open 10 olives from each of 10 trees. If at least 4–5 in 100 have eggs or live larvae, pick early and mill the same day.',
  },
  peacockBeforeRain: {
    headline: 'Protect the olive trees before {{day}}’s rain',
    shortAction: 'Rain on {{day}}: protect first',
    action:
      'If the lower leaves have spots and you have not sprayed in recent weeks, protect the canopy with copper before {{day}}’s rain.',
  },
  peacockAfterRain: {
    headline: 'After the rain, protect olive trees that have spots',
    shortAction: 'If you see spots, protect the canopy',
    action:
      'The infecting rain has already come. If the lower leaves have spots and you have not sprayed in recent weeks, apply copper once the canopy is dry.',
  },
  peacockFlowering: {
    headline: 'Mark the olive trees that have leaf spots',
    shortAction: 'Spray only after flowering',
    action:
      'Do not spray during flowering, which would harm the flowers. Mark the trees that have spots and protect them after fruit set.',
  },
  peacockHarvest: {
    headline: 'Protect the olive trees once picking is over',
    shortAction: 'Spray only after picking',
    action:
      'Do not spray with olives on the trees. Mark the trees that have spots and protect them as soon as picking is over.',
  },
  knotWounds: {
    headline: 'Disinfect the wounds on the olive trees',
    shortAction: 'Stop pruning, disinfect wounds',
    action:
      'Do not prune in wet weather. If there are fresh cuts or wounds from frost or hail, disinfect them with copper when the trees are dry.',
  },
  knotFlowering: {
    headline: 'Avoid cutting or wounding olive trees in flower',
    shortAction: 'Avoid cuts and wounds',
    action:
      'Make no cuts and do not spray the flowers. Mark wounded branches and disinfect them as soon as flowering is over.',
  },
  knotHarvest: {
    headline: 'Do not pick olives while the trees are wet',
    shortAction: 'Pick only when the trees are dry',
    action:
      'Do not pick while the trees are wet and do not beat the branches. Disinfect the wounds only once picking is over.',
  },
  gardenCover: {
    headline: 'Cover the garden from {{previousDay}} night to {{day}}',
    shortAction: 'Cover up on {{previousDay}} night',
    action:
      'From {{previousDay}} night to {{day}} morning, keep seedlings under fleece and pots under shelter. Uncover by day, and repeat while the cold lasts.',
  },
  gardenHardFrost: {
    headline: 'Cover the whole garden on {{previousDay}} night',
    shortAction: 'Hard frost: cover everything',
    action:
      'From {{previousDay}} night to {{day}} morning, cover the winter vegetables too, pack straw around the artichokes and drain the hoses.',
  },
};

export const veryHighAdvice = {
  downy_mildew: 'Start with the lowest, dampest rows.',
  powdery_mildew: 'At this pressure, use the shortest interval.',
  botrytis: 'Do not put it off: start with the densest rows.',
  berry_moth: 'Check again after 3–4 days.',
  olive_fly: 'Check again after 3–4 days.',
  peacock_spot: 'Start with the groves on low ground.',
  olive_knot: 'Start with the young trees.',
  garden_frost: 'Use a double layer.',
};
