import { setUpTestWeatherServer } from '../../support/testWeatherServer';

const server = setUpTestWeatherServer('2027-01-15T06:30Z');

it('names a missing body once', async () => {
  const response = await server.app.inject({ method: 'POST', url: '/reports' });

  expect(response.json().detail).toBe('body: Invalid input: expected object, received nothing');
});

it('names the media types that the route accepts', async () => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/reports',
    headers: { 'content-type': 'image/jpeg' },
    payload: 'photo',
  });

  expect(response.json()).toMatchObject({
    status: 415,
    detail: 'content-type: must be application/json or multipart/form-data, received "image/jpeg"',
  });
});
