import { BROWSER_PROJECT } from '../../dev/expo';
import { serveExport } from './web-export';

/** Exports the browser app once, and serves it for every test. */
export default async function serveApp() {
  const { url, stop } = await serveExport(BROWSER_PROJECT);
  process.env.APP_URL = url;
  return stop;
}
