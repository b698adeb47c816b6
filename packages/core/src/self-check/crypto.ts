import type { Ports } from '../model';
import type { Contract } from './contract';
import { IDS_CONTRACT } from './ports';
import { EXPECTED_VECTORS, readVectors } from './read-vectors';

export const CRYPTO_CONTRACT: Contract<Pick<Ports, 'crypto' | 'keyStore' | 'randomUuid'>> = {
  ...IDS_CONTRACT,
  'the test vectors are read': {
    run: ({ crypto, keyStore }) => readVectors(crypto, keyStore),
    expected: EXPECTED_VECTORS,
  },
};
