import { basename } from 'node:path';
import { Platform } from 'react-native';
import { contentUriOf } from './documents';
import { phone } from './phone';
import { pickerCopyOf } from './picker-copy';
import { present } from './view-controllers';

export function getDocumentAsync({ copyToCacheDirectory = true } = {}): Promise<object> {
  return present(() => {
    if (!phone.allowsFiles) return Promise.reject(new Error('Permission denied'));
    // iOS hands over a copy whatever it is asked.
    const isCopied = copyToCacheDirectory || Platform.OS === 'ios';
    const assets = phone.picked.map((path) => ({
      uri: isCopied ? pickerCopyOf(path) : contentUriOf(path),
      name: basename(path),
    }));
    return Promise.resolve({ canceled: !assets.length, assets: assets.length ? assets : null });
  });
}
