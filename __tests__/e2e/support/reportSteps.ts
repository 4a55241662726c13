import sharp from 'sharp';

const LEAF_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="2000" viewBox="0 0 30 20">
  <rect width="30" height="20" fill="#35501f"/>
  <path d="M5 10Q14 -3 25 10Q14 23 5 10" fill="#74a83c"/>
  <path d="M3 10H24M11 10l4-5M11 10l4 5M16 10l3-3.5M16 10l3 3.5" stroke="#c4dc8c" stroke-width=".3"/>
  <g fill="#e0c94f"><circle cx="16" cy="7" r="1.4"/><circle cx="11" cy="13" r="1"/></g>
</svg>`;

/** A JPEG as a phone held upright saves it: 3000 x 2000 px, with EXIF orientation and GPS tags. */
export function createCameraJpeg() {
  return sharp(Buffer.from(LEAF_SVG))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 15/1 2444/100' } })
    .jpeg()
    .toBuffer();
}

export async function openReportForm(app, t) {
  await app.pressControl('tab', t('common.tabs.Reports'));
  await app.pressControl('button', t('reports.new'));
}

export async function fillRequiredFields(app, t, category) {
  await app.pressControl('radio', t(`reports.form.category.${category}`));
  await app.pressControl('radio', t('terms.crop.vine'));
  await app.pressControl('radio', /^3 · /);
}

export async function chooseGalleryFile(app, page, t, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressControl('button', t('reports.form.photo.gallery'));
  await (await fileChooser).setFiles({ name: 'leaf.jpg', mimeType: 'image/jpeg', buffer });
}
