import path from 'node:path';

import { build } from 'esbuild';

import { createLabelFontWoff2 } from './labelFont';
import type { PlacedLabel } from './labelStyles';

/** Allows no network request. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:; font-src data:";

async function bundleEntry(fileName: string, define?: Record<string, string>): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'document', fileName)],
    define,
    bundle: true,
    minify: true,
    write: false,
    legalComments: 'inline',
    loader: { '.png': 'empty' },
    target: ['chrome80', 'safari15'],
  });
  return outputFiles.map(file => file.text).join('');
}

/** Returns the WebView's page with Leaflet, the labels and their font inline. */
export async function generateDocument(labels: PlacedLabel[]): Promise<{ html: string }> {
  const font = await createLabelFontWoff2();
  const styles = await bundleEntry('styles.css');
  const script = await bundleEntry('main.ts', { PLACED_LABELS: JSON.stringify(labels) });
  const html = `<!doctype html>
<html lang="it">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>
/* Inter, (c) The Inter Project Authors, SIL Open Font License 1.1 */
@font-face { font-family: Inter; src: url(data:font/woff2;base64,${font.toString('base64')}); }
${styles}
</style>
</head>
<body>
<div id="map"></div>
<script>${script}</script>
</body>
</html>`;
  return { html };
}
