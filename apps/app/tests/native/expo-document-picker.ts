import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { phone } from './phone';

export function getDocumentAsync(): Promise<object> {
  if (!phone.allowsFiles) return Promise.reject(new Error('Permission denied'));
  const assets = phone.picked.map((path) => ({
    uri: `file://${path}`,
    name: basename(path),
    size: statSync(path).size,
  }));
  return Promise.resolve(
    assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null },
  );
}
