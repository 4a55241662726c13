export const routineAdvice = {
  outOfSeason: { shortAction: 'Out of season', action: 'Nothing is needed at this time of year.' },
  downyShortShoots: {
    shortAction: 'Shoots still short: wait',
    action:
      'It is too early to spray. Get the sprayer ready and measure the shoots: the danger starts at 10 cm.',
  },
  downyLow: {
    shortAction: 'Nothing to do',
    action: 'No need to spray. As you walk the rows, look for oil spots on the leaves.',
  },
  downyMonitor: {
    shortAction: 'Look for oil spots on the leaves',
    action:
      'Look for oil spots on the leaves. Existing spots can spread with dew alone: if you find any, keep the canopy protected.',
  },
  downySpreading: {
    shortAction: 'If you see spots, renew protection',
    action:
      'Existing spots can spread. Look under the leaves: if you find white growth, renew the copper protection.',
  },
  downyLate: {
    shortAction: 'Check the youngest leaves',
    action:
      'Existing spots can spread to young leaves. Trim the affected side shoots: spraying normally ends once the berries change colour.',
  },
  powderyLow: {
    shortAction: 'Nothing to do',
    action: 'No need to spray. Keep an eye on the rows that have had powdery mildew before.',
  },
  powderyMonitor: {
    shortAction: 'Check the shaded leaves',
    action:
      'Look for a white coating in the shaded parts of the canopy. If you find it, or had powdery mildew last year, keep up the sulphur protection.',
  },
  powderyLate: {
    shortAction: 'Look at stalks and leaves',
    action:
      'Spraying is normally over. Look at stalks and leaves and mark the affected rows: start with those next spring.',
  },
  botrytisLow: {
    shortAction: 'Nothing to do',
    action: 'No need to spray. An airy canopy is still the best defence.',
  },
  botrytisCanopy: {
    shortAction: 'Keep the canopy airy',
    action: 'Remove surplus shoots and keep the grass short, so that the bunches dry sooner.',
  },
  botrytisBunches: {
    shortAction: 'Check the tightest bunches',
    action:
      'Look for split or mouldy berries in the tightest bunches, and remove the leaves that keep them damp.',
  },
  mothTraps: {
    shortAction: 'Put up the traps',
    action: 'Put up the pheromone traps, so that you see the first flight begin.',
  },
  mothFirstFlight: {
    shortAction: 'First flight: check the traps',
    action:
      'Count the catches once a week. The first generation does little damage and is not treated.',
  },
  mothMonitor: {
    shortAction: 'Count trap catches every week',
    action: 'No need to spray. Replace the trap liners and lures, and keep counting the catches.',
  },
  mothLate: {
    shortAction: 'Look for holed berries',
    action: 'Until harvest, look for holed berries and remove them: that is where mould gets in.',
  },
  flyTraps: {
    shortAction: 'Put up the traps',
    action: 'No need to spray. Put up the traps before the pit hardens.',
  },
  flyLow: {
    shortAction: 'Just check the traps',
    action: 'No need to spray. Check the traps every week: the fly returns with mild weather.',
  },
  flyMonitor: {
    shortAction: 'Check traps and look for stings',
    action:
      'Check the traps every week. If catches rise, cut open 100 olives and look for eggs and larvae.',
  },
  flyHarvest: {
    shortAction: 'Do not delay the harvest',
    action: 'If olives are still on the trees, look for stings and do not delay the harvest.',
  },
  peacockLow: {
    shortAction: 'Nothing to do',
    action: 'No need to spray. An open canopy dries sooner and stays healthier.',
  },
  peacockMonitor: {
    shortAction: 'Look for spots on the lower leaves',
    action:
      'Look for round spots with a yellow halo on the lower leaves, and mark the affected trees: they are the first to protect.',
  },
  knotLow: {
    shortAction: 'Nothing to do',
    action:
      'No need to spray. If you cut out branches with galls, do it in dry weather and disinfect the tools.',
  },
  knotPruning: {
    shortAction: 'Do not prune wet trees',
    action:
      'Do not prune while the trees are wet. Leave those with galls until last and disinfect the tools.',
  },
  knotFlowering: {
    shortAction: 'Avoid cuts and wounds',
    action:
      'Make no cuts while the trees are in flower. Mark the branches with galls and remove them in dry summer weather.',
  },
  knotHarvest: {
    shortAction: 'Do not pick from wet trees',
    action:
      'Pick only when the trees are dry and do not beat the branches: every wound lets olive knot in.',
  },
  gardenLow: {
    shortAction: 'No cover needed',
    action: 'The garden needs no cover for the next two nights.',
  },
  gardenLowGround: {
    shortAction: 'Cover only on low ground',
    action:
      'If the garden lies in a hollow or on a valley floor, cover the most tender plants on clear evenings.',
  },
  gardenPrepare: {
    shortAction: 'Keep the covers ready',
    action:
      'Keep the fleece ready and put off planting tender crops. If the garden lies in a hollow, cover seedlings in the evening.',
  },
  gardenWinter: {
    shortAction: 'Cover salads and seedbeds',
    action:
      'In the evening, cover salads, fennel and seedbeds with fleece. Savoy cabbage, garlic and broad beans manage without.',
  },
};
