import sharp from 'sharp';

import {
  createImageFixture,
  createSubmissionFixture,
  setUpReportApp,
} from '../../support/reportFixtures';

const { listRows, postReportWithPhoto } = setUpReportApp();

async function uploadAndReadMetadata(photo) {
  await postReportWithPhoto(createSubmissionFixture(), photo);
  const [{ jpeg }] = await listRows('reportPhotos');
  return sharp(jpeg).metadata();
}

describe('a stored photo', () => {
  it('has no GPS EXIF or other metadata', async () => {
    const photo = await createImageFixture()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 15/1 2444/100' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Mario Rossi</x:xmpmeta>')
      .jpeg()
      .toBuffer();

    const metadata = await uploadAndReadMetadata(photo);

    expect(await sharp(photo).metadata()).toMatchObject({
      exif: expect.anything(),
      xmp: expect.anything(),
    });
    expect(metadata).not.toHaveProperty('exif');
    expect(metadata).not.toHaveProperty('xmp');
  });

  it('is reduced to a long edge of 1280 px', async () => {
    const photo = await createImageFixture(1500, 2000).jpeg().toBuffer();

    expect(await uploadAndReadMetadata(photo)).toMatchObject({ width: 960, height: 1280 });
  });

  it('is rotated by its EXIF orientation', async () => {
    const photo = await createImageFixture(64, 48)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    expect(await uploadAndReadMetadata(photo)).toMatchObject({ width: 48, height: 64 });
  });

  it.each(['png', 'webp'])('is converted from %s to JPEG without enlargement', async format => {
    const photo = await createImageFixture(64, 48).toFormat(format).toBuffer();

    expect(await uploadAndReadMetadata(photo)).toMatchObject({ format: 'jpeg', width: 64 });
  });
});

describe('an invalid photo', () => {
  it.each([
    ['a file that cannot be decoded', 'not an image'],
    ['an empty file', ''],
    ['svg', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
  ])('gets 415 when it is %s, and nothing is stored', async (description, content) => {
    const response = await postReportWithPhoto(createSubmissionFixture(), Buffer.from(content));

    expect(response.json()).toMatchObject({
      status: 415,
      detail: `photo: must be a JPEG, PNG or WebP image, received ${description}`,
    });
    expect(await listRows('reportReceipts')).toEqual([]);
  });

  it('gets 415 when it is a truncated JPEG', async () => {
    const photo = await createImageFixture(800, 600).jpeg().toBuffer();

    const response = await postReportWithPhoto(createSubmissionFixture(), photo.subarray(0, 1000));

    expect(response.statusCode).toBe(415);
  });

  it('gets 413 above 25 megapixels', async () => {
    const photo = await createImageFixture(5001, 5000).jpeg().toBuffer();

    const response = await postReportWithPhoto(createSubmissionFixture(), photo);

    expect(response.json()).toMatchObject({
      status: 413,
      detail: 'photo: must have at most 25 megapixels, received 5001x5000',
    });
  });
});
