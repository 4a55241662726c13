export const alerts = {
  high: 'rischio alto',
  veryHigh: 'rischio molto alto',
  gardenFrostBody:
    'Copri l’orto con il tessuto non tessuto prima di sera e metti i vasi al riparo.',
  titles: {
    frost: 'Gelata tra {{previousDay}} e {{day}}: {{level}}',
    hail: 'Grandine {{day}}: {{level}}',
    drought: 'Siccità {{day}}: {{level}}',
    wildfire: 'Incendi {{day}}: {{level}}',
    flood: 'Allagamenti {{day}}: {{level}}',
    wind: 'Vento forte {{day}}: {{level}}',
    dust: 'Polvere sahariana {{day}}: {{level}}',
    downy_mildew: 'Peronospora {{day}}: {{level}}',
    powdery_mildew: 'Oidio {{day}}: {{level}}',
    botrytis: 'Muffa grigia {{day}}: {{level}}',
    berry_moth: 'Tignoletta {{day}}: {{level}}',
    olive_fly: 'Mosca olearia {{day}}: {{level}}',
    peacock_spot: 'Occhio di pavone {{day}}: {{level}}',
    olive_knot: 'Rogna {{day}}: {{level}}',
    garden_frost: 'Gelo nell’orto tra {{previousDay}} e {{day}}: {{level}}',
  },
};
