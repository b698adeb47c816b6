// What the core expects of a platform. The tests run it, and so does "Check this phone".
export { verify } from './contract';
export { CRYPTO_CONTRACT } from './crypto';
export { NOTES_CONTRACT, REPEATS_CONTRACT } from './notes';
export { DATABASE_CONTRACT, FILES_CONTRACT, PORT_CONTRACT } from './ports';
export { SECRETS_CONTRACT, TURNS_CONTRACT } from './ports';
export { EXPECTED_VECTORS, readVectors } from './read-vectors';
export { ZIPS_CONTRACT } from './zips';
