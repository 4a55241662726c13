export const seasonal = {
  vineRest: {
    title: 'Repair the vineyard’s posts and wires',
    body: 'Wait for all the leaves to fall before pruning. Meanwhile clean the sprayer and store it away from frost.',
  },
  vinePruning: {
    title: 'Time to prune the vines',
    body: 'Prune on dry, frost-free days. Leave the rows on low ground until last, so that they bud later.',
  },
  vineTying: {
    title: 'Finish pruning and tie the canes',
    body: 'Tie before the buds swell and break off at a touch. Check the sprayer’s nozzles too.',
  },
  vineBudbreak: {
    title: 'Keep the grass short between the rows',
    body: 'New shoots are at risk from late frost, and the soil warms them more when the grass is short.',
  },
  vineLeaves: {
    title: 'Remove suckers and thin the shoots',
    body: 'Take off suckers and double shoots: the canopy dries sooner and stays healthier.',
  },
  vineFlowering: {
    title: 'Tuck the shoots between the wires',
    body: 'Flowering is the most delicate stage. Walk the rows every two or three days.',
  },
  vineFruitSet: {
    title: 'Let air reach the bunches',
    body: 'Trim the shoots, and pull leaves only on the morning side so that the berries do not scorch.',
  },
  vineVeraison: {
    title: 'Thin the bunches that lag behind',
    body: 'If the vines are heavily laden, drop the least advanced bunches: the rest will ripen better.',
  },
  vineRipening: {
    title: 'Follow the grapes as they ripen',
    body: 'Taste the berries and measure the sugar every week. Pick when the grapes are dry.',
  },
  vineAfterHarvest: {
    title: 'Sow a cover crop between the rows',
    body: 'Field beans and barley hold the soil in winter. Mark diseased vines while they still have leaves.',
  },
  oliveAfterHarvest: {
    title: 'Leave no olives in the grove',
    body: 'The fly overwinters in leftover olives. Clear them, then wash the nets and crates.',
  },
  oliveRest: {
    title: 'Wait before pruning the olive trees',
    body: 'Fresh cuts are harmed by frost. Meanwhile sharpen the tools and keep the ditches clear.',
  },
  olivePruning: {
    title: 'Start pruning the olive trees',
    body: 'Once hard frosts are over, open the canopy on dry days and remove branches with galls.',
  },
  oliveBudbreak: {
    title: 'Prune and feed the olive trees',
    body: 'Growth is restarting. Prune on dry, frost-free days, and feed before light rain.',
  },
  oliveLeaves: {
    title: 'Mow under the olive trees',
    body: 'Flower clusters are forming. Shred the grass and healthy prunings and leave them as mulch.',
  },
  oliveFlowering: {
    title: 'Leave the olive trees to flower',
    body: 'Avoid cuts and sprays. If the soil is dry and you can water, more fruit will set.',
  },
  oliveFruitSet: {
    title: 'Do not let the olive trees go dry',
    body: 'Thirsty trees drop their young fruit. Keep the grass short and water young trees.',
  },
  olivePitHardening: {
    title: 'Remove the olive trees’ suckers',
    body: 'They take water from the olives, which now start to make oil. Check the traps as you go.',
  },
  oliveVeraison: {
    title: 'Get the nets ready and book the mill',
    body: 'The best oil comes when about half of the olives have changed colour.',
  },
  oliveRipening: {
    title: 'Pick and mill on the same day',
    body: 'Pick when the trees are dry and use vented crates, never sacks.',
  },
  gardenJanuary: {
    title: 'Plan this year’s garden',
    body: 'Give each crop a new bed and check your seeds. Do not work wet or frozen soil.',
  },
  gardenFebruary: {
    title: 'Start the seedbed',
    body: 'Sow tomatoes, peppers and aubergines somewhere warm and bright.',
  },
  gardenMarch: {
    title: 'Prepare the beds',
    body: 'Dig in compost once the soil crumbles, then start with potatoes, carrots and salads.',
  },
  gardenApril: {
    title: 'Harden off the seedlings',
    body: 'Put them out by day and shelter them at night: the hills can have frost until the end of the month.',
  },
  gardenMay: {
    title: 'Plant out the summer vegetables',
    body: 'Wait for mild nights, stake at once and water at the base.',
  },
  gardenJune: {
    title: 'Mulch before the summer heat',
    body: 'A layer of straw keeps the soil cool. Tie in the tomatoes and pinch out side shoots.',
  },
  gardenJuly: {
    title: 'Water early and deeply',
    body: 'Wet the soil, not the leaves. It is also time to start cabbages and fennel.',
  },
  gardenAugust: {
    title: 'Plant out the winter garden',
    body: 'Plant cabbages, fennel and escarole towards evening, and shade them for the first days.',
  },
  gardenSeptember: {
    title: 'Sow the autumn greens',
    body: 'Pull out spent plants and sow spinach, rocket and broccoli rabe in their place.',
  },
  gardenOctober: {
    title: 'Pick the last summer vegetables',
    body: 'Bring in pumpkins and tomatoes before the first frost, then sow broad beans and peas.',
  },
  gardenNovember: {
    title: 'Get the garden ready for the cold',
    body: 'Earth up fennel and artichokes, and cover empty beds with leaves or straw.',
  },
  gardenDecember: {
    title: 'Plant garlic and spread manure',
    body: 'Plant garlic where water does not stand, and spread rotted manure on the empty beds.',
  },
};
