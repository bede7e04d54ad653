import { portOffset } from '../ports';
import { OPTIMIZED_BUNDLE_PATH, getMetroBundlePath } from './previewBundle';

export function renderPreviewPage(isOptimized: boolean): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark light" />
    <title>Cuelight</title>
    <link rel="icon" href="data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 2 2'><circle cx='1' cy='1' r='.7' fill='%2330D158'/></svg>" />
    <style>
      html, body, #root { height: 100%; margin: 0; overflow: hidden; }
      #root { display: flex; }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']) { background-color: #fff !important; }
      /* A covered screen keeps its size, as on a phone. With none, FlashList renders every row. */
      div[aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>var previewPortOffset = ${portOffset};</script>
    <script src="${isOptimized ? OPTIMIZED_BUNDLE_PATH : getMetroBundlePath(true)}"></script>
  </body>
</html>`;
}
