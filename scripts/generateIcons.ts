import path from 'node:path';

import { exitWithError } from '@rugiada/server/errors';
import sharp, { type Sharp } from 'sharp';

import { BRAND_COLORS } from '../mobile/theme/colors';

const IMAGE_DIRECTORY = 'mobile/assets/images';
const ICON_SIZE_PX = 1024;

/** Inside the central circle of 66/108 of the width, which no Android launcher mask crops. */
const ADAPTIVE_MARK_SIZE_PX = 460;

/** Centres the gold logo mark on a transparent square. */
function renderMark(imageSizePx: number, markSizePx: number): Sharp {
  const marginPx = (imageSizePx - markSizePx) / 2;
  return sharp(path.join(IMAGE_DIRECTORY, 'logoMark.svg')).resize(markSizePx).extend({
    top: marginPx,
    bottom: marginPx,
    left: marginPx,
    right: marginPx,
    background: 'transparent',
  });
}

/** Android reads only the alpha channel of a themed icon or a notification icon. */
function convertToWhite(image: Sharp): Sharp {
  return image.linear(0, 255);
}

/** The App Store rejects an icon with an alpha channel. */
async function renderOpaqueIcon(): Promise<Sharp> {
  // In one pipeline, sharp would flatten before it extends.
  const mark = await renderMark(ICON_SIZE_PX, 700).png().toBuffer();
  return sharp(mark).flatten({ background: BRAND_COLORS.navy });
}

async function generateIcons(): Promise<void> {
  const imagesByFileName = {
    'icon.png': await renderOpaqueIcon(),
    'adaptiveIcon.png': renderMark(ICON_SIZE_PX, ADAPTIVE_MARK_SIZE_PX),
    'monochromeIcon.png': convertToWhite(renderMark(ICON_SIZE_PX, ADAPTIVE_MARK_SIZE_PX)),
    'notificationIcon.png': convertToWhite(renderMark(96, 84)),
    'splash.png': renderMark(ICON_SIZE_PX, ICON_SIZE_PX),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    const outputPath = path.join(IMAGE_DIRECTORY, fileName);
    await image.toFile(outputPath);
    console.log(`Wrote ${outputPath}`);
  }
}

generateIcons().catch(exitWithError);
