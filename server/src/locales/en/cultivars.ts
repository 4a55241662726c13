export const cultivars = {
  names: { ortice: 'Ortice', racioppella: 'Racioppella', ortolana: 'Ortolana', ravece: 'Ravece' },
  susceptibility: {
    higher: 'More susceptible than average',
    lower: 'Less susceptible than average',
    presumedHigher: 'Large fruit, so probably more susceptible',
    undocumented: 'Susceptibility not documented',
  },
  priority: {
    higher: 'This cultivar is among the worst affected: check it first.',
    lower: 'This cultivar resists better than others, but it needs checking now.',
    presumedHigher: 'Large fruit is usually the first to be stung.',
    undocumented: 'How well this cultivar resists is not known: check it like the others.',
  },
  warnings: {
    olive_fly: { title: '{{cultivar}}: the fly is active', body: 'The olives are open to attack.' },
    peacock_spot: {
      title: '{{cultivar}}: watch for peacock spot',
      body: 'Rain keeps the leaves wet for many hours.',
    },
    olive_knot: {
      title: '{{cultivar}}: watch for olive knot',
      body: 'Rain carries the bacteria into wounds.',
    },
    frost: {
      title: '{{cultivar}}: sensitive to hard frost',
      body: 'The minimum from {{previousDay}} night to {{day}} is {{minTemperatureC}} °C. Do not prune, and wrap young trees.',
    },
  },
};
