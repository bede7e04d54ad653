import { findChromium } from '../../../scripts/stack/prerequisites';

/** Replaces Playwright's list, because Chromium reads the flag only once. */
const DISABLED_FEATURES = [
  // Each starts a renderer for every new browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Background services that contact other hosts.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Incompatible with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export function createLaunchOptions(extraArgs: string[] = []) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--use-fake-device-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
      '--allow-loopback-in-peer-connection',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      // Otherwise the inspector's first stack trace parses the bundle again.
      '--js-flags=--no-enable-lazy-source-positions',
      ...extraArgs,
    ],
  };
}
