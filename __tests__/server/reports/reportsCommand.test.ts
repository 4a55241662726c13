import { setUpReportDatabase } from '../../support/reportFixtures';
import { runCli } from '../../support/runCli';
import { createTestEnvironment } from '../../support/testApp';

const PUBLIC_ID = 'c94d2b7e-08a3-4e51-b6f2-1d7a35e8c040';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const context = setUpReportDatabase();
const { insertPhoto, insertReports, listRows } = context;

function runReportsCommand(...cliArguments) {
  return runCli(['reports', ...cliArguments], createTestEnvironment(context.databaseUrl));
}

describe('reports summarize', () => {
  it('prints the counts by week and municipality', async () => {
    await insertReports([{ severity: 1 }, { severity: 3 }]);

    const { stdout } = await runReportsCommand('summarize');

    expect(stdout).toMatch(/2027-05-10.+Guardia Sanframondi\W+vine\W+hail_damage\W+2\W+3/s);
  });

  it('prints JSON with --json', async () => {
    await insertReports([{}]);

    const { stdout } = await runReportsCommand('summarize', '--json');

    expect(JSON.parse(stdout)).toMatchObject([{ weekStartDate: '2027-05-10', reportCount: 1 }]);
  });

  it('fails when --from is later than --to', async () => {
    const result = await runReportsCommand('summarize', '--from=2027-06-01', '--to=2027-05-01');

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: 'error: --from 2027-06-01 must not be later than --to 2027-05-01\n',
    });
  });
});

describe('reports delete', () => {
  beforeEach(() => insertReports([{ publicId: PUBLIC_ID }, { crop: 'olive' }]));

  it('deletes the given report and its photo', async () => {
    await insertPhoto(PUBLIC_ID);

    const result = await runReportsCommand('delete', PUBLIC_ID);

    expect(result).toMatchObject({ exitCode: 0, stdout: 'Deleted reports: 1\n' });
    expect(await listRows('reports')).toMatchObject([{ crop: 'olive' }]);
    expect(await listRows('reportPhotos')).toEqual([]);
  });

  it.each([
    ['unknown', UNKNOWN_ID, `no report has the id ${UNKNOWN_ID}; nothing was deleted`],
    ['not a UUID', 'abc', 'must be a UUID'],
  ])('deletes nothing when one id is %s', async (_description, invalidId, expectedMessage) => {
    const result = await runReportsCommand('delete', PUBLIC_ID, invalidId);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
    expect(await listRows('reports')).toHaveLength(2);
  });
});
