import { keyStoreIn, nodeStylePrimitives, type Ports } from '@shn/core';
import QuickCrypto, { Buffer } from 'react-native-quick-crypto';
import { secrets } from './secrets';

const crypto = nodeStylePrimitives(QuickCrypto, Buffer);

export const cryptoPorts: Pick<Ports, 'crypto' | 'keyStore'> = {
  crypto,
  keyStore: keyStoreIn(secrets, crypto),
};
