export const cultivars = {
  names: { ortice: 'Ortice', racioppella: 'Racioppella', ortolana: 'Ortolana', ravece: 'Ravece' },
  susceptibility: {
    higher: 'Più sensibile della media',
    lower: 'Meno sensibile della media',
    presumedHigher: 'Forse più sensibile, per il frutto grosso',
    undocumented: 'Sensibilità non documentata',
  },
  priority: {
    higher: 'Questa varietà è tra le più colpite: controllala per prima.',
    lower: 'Questa varietà resiste meglio di altre, ma ora va controllata.',
    presumedHigher: 'I frutti grossi sono di solito i primi a essere punti.',
    undocumented: 'Non si sa quanto resista questa varietà: controllala come le altre.',
  },
  warnings: {
    olive_fly: { title: '{{cultivar}}: la mosca è attiva', body: 'Le olive sono recettive.' },
    peacock_spot: {
      title: '{{cultivar}}: attenzione all’occhio di pavone',
      body: 'La pioggia tiene le foglie bagnate a lungo.',
    },
    olive_knot: {
      title: '{{cultivar}}: attenzione alla rogna',
      body: 'La pioggia porta il batterio nelle ferite.',
    },
    frost: {
      title: '{{cultivar}}: teme il gelo forte',
      body: 'Minima di {{minTemperatureC}} °C tra {{previousDay}} e {{day}}. Non potare e ripara le piante giovani.',
    },
  },
};
