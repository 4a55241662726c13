import { act, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createProfileFixture } from '../support/mobile/bulletinFixtures';
import { advanceTimers, pressControl, renderApp } from '../support/mobile/renderApp';
import { createTestDevice } from '../support/mobile/testDevice';

const POSITION_NEAR_SOLOPACA = { lat: 41.2052, lon: 14.5531 };
const POSITION_IN_FOGGIA = { lat: 41.4621, lon: 15.5446 };

const sentCommands = [];

function FakeWebDocumentView({ ref, onMessage, onFailure }) {
  useImperativeHandle(ref, () => ({
    postMessage: message => sentCommands.push(JSON.parse(message)),
  }));
  return <View testID="document" onMessage={onMessage} onFailure={onFailure} />;
}

function getDocumentView() {
  return screen.getByTestId('document', { includeHiddenElements: true });
}

function emitEvent(event) {
  act(() => getDocumentView().props.onMessage(JSON.stringify(event)));
}

function emitFailure() {
  act(() => getDocumentView().props.onFailure());
}

function loadDocument() {
  emitEvent({ type: 'documentLoaded' });
  emitEvent({ type: 'zoomChanged', canZoomIn: true, canZoomOut: false });
  emitEvent({ type: 'tilesLoaded' });
}

function findLastCommand(type) {
  return sentCommands.findLast(command => command.type === type);
}

async function openMap(profile = null) {
  sentCommands.length = 0;
  const device = await createTestDevice({ profile, WebDocumentView: FakeWebDocumentView });
  const services = await renderApp(device);
  if (profile) {
    await pressControl('tab', 'Settings');
    await pressControl('button', /^Location/);
  }
  await pressControl('button', /map/);
  return services;
}

describe('choosing a position', () => {
  it('disables confirmation until there is a pin', async () => {
    await openMap();
    loadDocument();

    expect(screen.getByRole('button', { name: 'Confirm location' })).toBeDisabled();
  });

  it('shows the nearest town and its distance from the pin', async () => {
    await openMap();
    emitEvent({ type: 'pinMoved', position: POSITION_NEAR_SOLOPACA });

    expect(screen.getByText('Solopaca')).toBeOnTheScreen();
    expect(screen.getByText('1.2 km from the town centre')).toBeOnTheScreen();
  });

  it('shows no calibration warning for a pin inside the district', async () => {
    await openMap();

    emitEvent({ type: 'pinMoved', position: POSITION_NEAR_SOLOPACA });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows the calibration warning and coordinates for a pin far outside the district', async () => {
    await openMap();
    emitEvent({ type: 'pinMoved', position: POSITION_IN_FOGGIA });

    expect(screen.getByRole('alert')).toHaveTextContent(/Outside Sannio and Irpinia/);
    expect(screen.getByText('41.46°, 15.54°')).toBeOnTheScreen();
  });

  it('saves the confirmed position rounded to 2 decimal places', async () => {
    const services = await openMap(createProfileFixture());
    emitEvent({ type: 'pinMoved', position: POSITION_NEAR_SOLOPACA });
    await pressControl('button', 'Confirm location');

    expect(services.profile.getValue()).toMatchObject({
      lat: 41.21,
      lon: 14.55,
      placeName: 'Solopaca',
    });
  });

  it('starts with the pin at the saved position', async () => {
    await openMap(createProfileFixture({ lat: 41.01, lon: 14.96 }));
    loadDocument();

    expect(findLastCommand('initialize').pinPosition).toEqual({ lat: 41.01, lon: 14.96 });
  });

  it('starts without a pin when the saved position is outside the map bounds', async () => {
    await openMap(createProfileFixture({ lat: 41.84, lon: 12.83 }));
    loadDocument();

    expect(findLastCommand('initialize').pinPosition).toBeNull();
  });

  it('links to the municipality list', async () => {
    await openMap();
    await pressControl('button', 'Choose your town');

    expect(screen.getByText('Airola')).toBeOnTheScreen();
  });
});

describe('document messages', () => {
  it('shows the loading state until the first tiles are loaded', async () => {
    await openMap();
    emitEvent({ type: 'documentLoaded' });
    expect(screen.getByText('Opening the map…')).toBeOnTheScreen();

    emitEvent({ type: 'tilesLoaded' });
    expect(screen.queryByText('Opening the map…')).toBeNull();
  });

  it.each([
    ['12/2214/1532', expect.stringMatching(/^data:image\/webp;base64,UklGR/)],
    ['12/0/0', null],
  ])('responds to a request for tile %s', async (tileKey, imageUrl) => {
    await openMap();
    emitEvent({ type: 'tileRequested', tileKey });

    expect(sentCommands).toEqual([{ type: 'setTile', tileKey, imageUrl }]);
  });

  it('disables a zoom button at the zoom limit', async () => {
    await openMap();
    loadDocument();

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  });

  it('sends the dark colours when the theme changes', async () => {
    const services = await openMap();
    loadDocument();
    await act(() => services.preferences.update(current => ({ ...current, theme: 'dark' })));

    expect(findLastCommand('setColors').colors.land).toBe('#0b121e');
  });
});

describe('WebView failure', () => {
  it('replaces the WebView and restores the pin after the first failure', async () => {
    await openMap();
    loadDocument();
    emitEvent({ type: 'pinMoved', position: POSITION_NEAR_SOLOPACA });

    emitFailure();
    expect(screen.getByText('Opening the map…')).toBeOnTheScreen();
    loadDocument();

    expect(findLastCommand('initialize').pinPosition).toEqual(POSITION_NEAR_SOLOPACA);
  });

  it('offers a retry after the second failure', async () => {
    await openMap();
    emitFailure();
    emitFailure();
    expect(screen.getByText('The map won’t open')).toBeOnTheScreen();

    await pressControl('button', 'Retry');

    expect(screen.getByText('Opening the map…')).toBeOnTheScreen();
  });

  it('shows the error after two load timeouts', async () => {
    await openMap();
    await advanceTimers(15_000);
    await advanceTimers(15_000);

    expect(screen.getByText('The map won’t open')).toBeOnTheScreen();
  });

  it('cancels the timeout once the document has loaded', async () => {
    await openMap();
    loadDocument();
    await advanceTimers(15_000);

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });
});
