import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const UNWANTED_FEATURES = [
  // These build an address bar for each window, even headless: a second of CPU for every test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Our flag replaces Playwright's. These, from its list, keep pages steady and the browser quiet.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];
const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  `--disable-features=${UNWANTED_FEATURES.join()}`,
];

/** How to launch the machine's own Chromium: the one at CHROMIUM_PATH, or else on the PATH. */
export function chromiumOptions() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: FLAGS };
}
