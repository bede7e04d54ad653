import memoize from 'lodash/memoize';
import type { Store } from '../../../src/types/billing';
import type { ServerApiSettings } from './appStore/AppStoreVerifier';
import type { BillingContext } from './BillingContext';
import type { ReceiptVerifier } from './ReceiptVerifier';

function readServerApiSettings(): ServerApiSettings | null {
  const {
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_KEY_ID: keyId,
    APP_STORE_PRIVATE_KEY: privateKey,
  } = process.env;
  if (!issuerId || !keyId || !privateKey) {
    return null;
  }
  return {
    productionUrl: 'https://api.storekit.apple.com',
    sandboxUrl: 'https://api.storekit-sandbox.apple.com',
    issuerId,
    keyId,
    privateKey,
  };
}

async function loadAppStoreVerifier(
  allowsSandbox: boolean,
): Promise<ReceiptVerifier | null> {
  const {
    APP_STORE_BUNDLE_ID: bundleId,
    APP_STORE_ROOT_CERTIFICATE: rootCertificate,
  } = process.env;
  if (!bundleId || !rootCertificate) {
    return null;
  }
  const { AppStoreVerifier } = await import('./appStore/AppStoreVerifier');
  return new AppStoreVerifier({
    bundleId,
    rootCertificate,
    allowsSandbox,
    serverApi: readServerApiSettings(),
  });
}

async function loadGooglePlayVerifier(
  allowsSandbox: boolean,
): Promise<ReceiptVerifier | null> {
  const packageName = process.env.PLAY_PACKAGE_NAME;
  if (!packageName) {
    return null;
  }
  const { GooglePlayVerifier } =
    await import('./googlePlay/GooglePlayVerifier');
  const { GoogleAuth } = await import('google-auth-library');
  const googleAuth = new GoogleAuth({
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
  });
  return new GooglePlayVerifier({
    packageName,
    allowsSandbox,
    apiUrl: 'https://androidpublisher.googleapis.com',
    async getAccessToken() {
      const accessToken = await googleAuth.getAccessToken();
      if (!accessToken) {
        throw new Error(
          'GoogleAuth returned no access token for androidpublisher',
        );
      }
      return accessToken;
    },
    now: Date.now,
  });
}

/** Verifiers load on first use, so that other functions start without their libraries. */
export function createBillingContext(): BillingContext {
  const allowsSandbox = process.env.BILLING_ALLOW_SANDBOX === 'true';
  return {
    loadReceiptVerifier: memoize((store: Store) =>
      store === 'app-store'
        ? loadAppStoreVerifier(allowsSandbox)
        : loadGooglePlayVerifier(allowsSandbox),
    ),
  };
}
