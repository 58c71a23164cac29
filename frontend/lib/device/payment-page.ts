import { openAuthSessionAsync } from 'expo-web-browser';

// The server's return page forwards here, which closes the browser.
const RETURN_ADDRESS = 'neeljyot://payments';

/** The browser's own report is ignored: Android can say "dismiss" in the middle of a payment. */
export async function openPaymentPage(url: string): Promise<void> {
  await openAuthSessionAsync(url, RETURN_ADDRESS, { preferEphemeralSession: true });
}
