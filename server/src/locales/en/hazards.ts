export const hazardHours = 'Hours at risk: {{hours}}.';

export const hazards = {
  frost: {
    note0:
      '{{previousDay}} night to {{day}}: minimum {{minTemperatureC}} °C, {{lowGroundC}} °C on low ground. No frost.',
    note1:
      '{{previousDay}} night to {{day}}: minimum {{minTemperatureC}} °C, {{lowGroundC}} °C on low ground. Ground frost is possible in hollows.',
    note2:
      '{{previousDay}} night to {{day}}: minimum {{minTemperatureC}} °C, {{lowGroundC}} °C on low ground. Tender growth can freeze.',
    note3:
      '{{previousDay}} night to {{day}}: minimum {{minTemperatureC}} °C, {{lowGroundC}} °C on low ground. Damage to tender growth is likely.',
    action2: 'Cover tender plants on {{previousDay}} night',
    action3: 'Protect your crops from frost on {{previousDay}} night',
  },
  winterFrost: {
    note0:
      '{{previousDay}} night to {{day}}: minimum {{minTemperatureC}} °C, {{lowGroundC}} °C on low ground. No harm to vines or olive trees.',
    note1:
      '{{previousDay}} night to {{day}}: minimum {{minTemperatureC}} °C, {{lowGroundC}} °C on low ground. A light frost, which vines and olive trees withstand.',
    note2:
      '{{previousDay}} night to {{day}}: minimum {{minTemperatureC}} °C, {{lowGroundC}} °C on low ground. Vegetables and young olive trees suffer.',
    note3:
      '{{previousDay}} night to {{day}}: minimum {{minTemperatureC}} °C, {{lowGroundC}} °C on low ground. Olive bark can split.',
    action2: 'Cover young plants on {{previousDay}} night',
    action3: 'Protect plants and pipes on {{previousDay}} night',
  },
  hail: {
    note0: 'No hailstorms are forecast.',
    note1: 'Thunderstorms are possible, and isolated hail cannot be ruled out.',
    note2: 'Strong thunderstorms are forecast: hail can wound leaves and fruit.',
    note3: 'Severe thunderstorms are forecast: hail can ruin the crop.',
    action2: 'Put up the nets before {{day}}’s storms',
    action3: 'Shelter crops and machinery from {{day}}’s hail',
  },
  drought: {
    note0: 'Soil water reserve: {{reservePct}}%. Enough for vines and olive trees.',
    note1:
      'Soil water reserve: {{reservePct}}%. Unless it rains, vegetables and young plants need water.',
    note2:
      'Soil water reserve: {{reservePct}}%, after three months of little rain. Mature plants suffer too.',
    note3:
      'Soil water reserve: {{reservePct}}%, after three months with almost no rain. The crop is at risk.',
    action2: 'Water in the evening, young plants first',
    action3: 'Give your crops an emergency watering',
  },
  wildfire: {
    note0: 'Fire danger index {{fireWeatherIndex}}: a fire would hardly spread.',
    note1: 'Fire danger index {{fireWeatherIndex}}: dry grass can catch fire.',
    note2:
      'Fire danger index {{fireWeatherIndex}}: a fire would spread fast in the dry vegetation.',
    note3:
      'Fire danger index {{fireWeatherIndex}}: one spark can start a fire that is hard to stop.',
    action2: 'Light no fires and keep field edges clear',
    action3: 'Avoid fires and any work that makes sparks',
  },
  flood: {
    note0:
      'Rain: {{dailyRainMm}} mm in the day, {{threeDayRainMm}} mm in three days. No flooding is expected.',
    note1:
      'Rain: {{dailyRainMm}} mm in the day, {{threeDayRainMm}} mm in three days. Water may stand in the fields.',
    note2:
      'Rain: {{dailyRainMm}} mm in the day, {{threeDayRainMm}} mm in three days. Flooding and erosion are possible.',
    note3:
      'Rain: {{dailyRainMm}} mm in the day, {{threeDayRainMm}} mm in three days. Floods and landslides are possible: follow the civil protection warnings.',
    action2: 'Keep ditches clear and machinery off the fields',
    action3: 'Stay away from streams and steep slopes on {{day}}',
  },
  wind: {
    note0: 'Gusts up to {{gustKmh}} km/h: no damage is expected.',
    note1: 'Gusts up to {{gustKmh}} km/h can lift covers and nets.',
    note2: 'Gusts up to {{gustKmh}} km/h can break branches and strip tunnels.',
    note3: 'Gusts up to {{gustKmh}} km/h can bring down trees and trellises.',
    action2: 'Secure covers and stakes for {{day}}’s wind',
    action3: 'Secure everything and avoid trees on {{day}}',
  },
  dust: {
    note0: 'Dust up to {{dustUgPerM3}} µg/m³: no effect on crops.',
    note1: 'Dust up to {{dustUgPerM3}} µg/m³: a hazy sky and a light deposit on the leaves.',
    note2: 'Dust up to {{dustUgPerM3}} µg/m³ soils leaves and fruit and irritates the airways.',
    note3: 'Dust up to {{dustUgPerM3}} µg/m³: unhealthy air and a heavy deposit on crops.',
    action2: 'Limit outdoor work in {{day}}’s dust',
    action3: 'Put off {{day}}’s outdoor work',
  },
};
