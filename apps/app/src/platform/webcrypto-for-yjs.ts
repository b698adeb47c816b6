import { getRandomValues } from 'expo-crypto';

/** Metro and Jest put this in place of the WebCrypto polyfill that Yjs asks for on a phone. */
export default { ensureSecure: (): void => undefined, getRandomValues };
