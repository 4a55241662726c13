import { act, fireEvent, screen } from '@testing-library/react-native';

import { createProfileFixture } from '../support/mobile/bulletinFixtures';
import { advanceTimers, pressControl, renderApp } from '../support/mobile/renderApp';
import {
  createReportDevice,
  startReportService,
  submitReports,
} from '../support/mobile/reportDevice';
import {
  fillHailReport,
  openReportForm,
  renderReportForm,
  sendHailReport,
} from '../support/mobile/reportSteps';

async function typeNote(note) {
  fireEvent.changeText(screen.getByLabelText('Note'), note);
  await advanceTimers();
}

describe('New report', () => {
  it('sends every chosen field and shows the report in the list', async () => {
    const { reportServer } = await renderReportForm();

    for (const name of ['Disease', 'Olive grove', 'Ortice', 'Peacock spot', '2 · Moderate']) {
      await pressControl('radio', name);
    }
    await typeNote('Lato nord');
    await pressControl('button', 'Send report');

    expect(reportServer.listReports()).toMatchObject([
      {
        category: 'disease_symptom',
        crop: 'olive',
        variety: 'ortice',
        suspectedRiskCode: 'peacock_spot',
        severity: 2,
        note: 'Lato nord',
      },
    ]);
    expect(screen.getByText('Ortice · moderate · today 7:30')).toBeVisible();
    expect(screen.getByText('Thank you, your report is saved.')).toBeVisible();
  });

  it('preselects the only crop and the only variety', async () => {
    await renderReportForm();

    expect(screen.getByRole('radio', { name: 'Vineyard' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Aglianico' })).toBeChecked();
  });

  it('is prefilled by the symptom guide, and then opens My reports', async () => {
    const device = await createReportDevice();
    await renderApp(device);
    await pressControl('button', /^Berry moth/);
    await pressControl('button', 'I’ve seen it: report');

    await pressControl('radio', '1 · Mild');
    await pressControl('button', 'Send report');

    expect(device.reportServer.listReports()).toMatchObject([
      { category: 'pest', crop: 'vine', suspectedRiskCode: 'berry_moth' },
    ]);
    expect(screen.getByRole('tab', { name: 'My reports' })).toBeSelected();
  });

  it('clears an optional choice that is pressed again', async () => {
    const { reportServer } = await renderReportForm();

    await pressControl('radio', 'Aglianico');
    await sendHailReport();

    expect(reportServer.listReports()).toMatchObject([{ variety: null }]);
  });

  it.each([
    ['Garden', { crop: 'garden', variety: null, suspectedRiskCode: null }],
    ['Hail', { category: 'hail_damage', variety: 'aglianico', suspectedRiskCode: null }],
  ])('drops the choices that do not fit after a change to %s', async (name, expectedReport) => {
    const { reportServer } = await renderReportForm();

    for (const choice of ['Disease', 'Downy mildew', '1 · Mild', name]) {
      await pressControl('radio', choice);
    }
    await pressControl('button', 'Send report');

    expect(reportServer.listReports()).toMatchObject([expectedReport]);
  });

  it('shows an error at each missing required field', async () => {
    await renderReportForm({ profile: createProfileFixture({ crops: ['vine', 'olive'] }) });

    await pressControl('button', 'Send report');

    expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
      'Choose what you saw.',
      'Choose the crop.',
      'Choose how bad it is.',
    ]);
  });

  it('sends one report after a double tap', async () => {
    const { reportServer } = await renderReportForm();
    await fillHailReport();

    const button = screen.getByRole('button', { name: 'Send report' });
    // One act() delivers both taps before the button is rendered as busy.
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTimers();

    expect(reportServer.uploads).toHaveLength(1);
    expect(screen.getAllByText('Hail damage')).toHaveLength(1);
  });

  it('keeps the form after a failed storage write, and sends it once on the next tap', async () => {
    const { keyValueStorage, reportServer } = await renderReportForm();
    await typeNote('Filari bassi');
    keyValueStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    await sendHailReport();
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    await pressControl('button', 'Send report');

    expect(reportServer.uploads).toMatchObject([{ body: { note: 'Filari bassi' } }]);
  });
});

describe('the note', () => {
  it.each(['è', 'e\u0300', '🍇', '👨‍🌾'])('accepts 280 times %s', async character => {
    const { reportServer } = await renderReportForm();

    await typeNote(character.repeat(280));
    expect(screen.getByText('280/280')).toBeVisible();
    await sendHailReport();

    expect(reportServer.listReports()).toMatchObject([{ note: character.repeat(280) }]);
  });

  it('refuses 281 characters and keeps the text', async () => {
    await renderReportForm();

    await typeNote('a'.repeat(281));
    await sendHailReport();

    expect(screen.getByRole('alert')).toHaveTextContent(/Shorten the note to 280 characters/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(281));
  });

  it('drops a pasted NUL character', async () => {
    await renderReportForm();

    await typeNote('fo\0glie');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('foglie');
  });
});

describe('after 10 reports sent today', () => {
  const LIMIT_MESSAGE = 'You have reached the limit of 10 reports a day.';

  async function openEleventhReport() {
    const { device, reports } = await startReportService();
    await submitReports(reports, 10);
    await renderApp(device);
    await openReportForm();
    return device;
  }

  it('states the limit before the form is filled in', async () => {
    await openEleventhReport();

    expect(screen.getByText(`${LIMIT_MESSAGE} You can send more tomorrow.`)).toBeVisible();
  });

  it('refuses the 11th with the limit message', async () => {
    const { reportServer } = await openEleventhReport();

    await sendHailReport();

    expect(screen.getAllByRole('alert').at(-1)).toHaveTextContent(LIMIT_MESSAGE);
    expect(reportServer.uploads).toHaveLength(10);
  });
});

describe('leaving the form', () => {
  it('asks nothing when the form is unchanged', async () => {
    await renderReportForm();

    await pressControl('button', 'Back');

    expect(screen.getByText('No reports yet')).toBeVisible();
  });

  it('keeps the note when the discard is cancelled', async () => {
    await renderReportForm();
    await typeNote('Filari bassi');

    await pressControl('button', 'Back');
    await pressControl('button', 'Stay here');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Filari bassi');
  });

  it('deletes the photo when the discard is confirmed', async () => {
    const { photos } = await renderReportForm();
    await pressControl('button', 'Gallery');

    await pressControl('button', 'Back');
    await pressControl('button', 'Leave');
    await advanceTimers();

    expect(screen.getByText('No reports yet')).toBeVisible();
    expect(photos.listFileNames()).toEqual([]);
  });
});
