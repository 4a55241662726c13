import { readFile } from 'node:fs/promises';

import { setUpTestWeatherServer } from '../../support/testWeatherServer';

const server = setUpTestWeatherServer('2027-01-15T06:30Z');

it('describes the parameters of GET /bulletin', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();

  expect(paths['/bulletin'].get.parameters).toMatchObject([
    { name: 'lat', required: true },
    { name: 'lon', required: true },
    { name: 'lang', required: false },
  ]);
});

it('matches docs/openapi.json, which `npm run generate:openapi` writes', async () => {
  const response = await server.app.inject('/openapi.json');

  expect(JSON.parse(await readFile('docs/openapi.json', 'utf8'))).toEqual(response.json());
});
