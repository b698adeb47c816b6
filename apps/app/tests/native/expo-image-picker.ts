import { parse } from 'node:path';
import { Platform } from 'react-native';
import { phone } from './phone';
import { pickerCopyOf } from './picker-copy';
import { present } from './view-controllers';

export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: 'compatible' };

export const requestCameraPermissionsAsync = (): Promise<object> =>
  Promise.resolve({ granted: phone.allowsCamera });

const pick = (assetOf: (path: string) => object) =>
  present(() =>
    Promise.resolve({ assets: phone.picked.length ? phone.picked.map(assetOf) : null }),
  );

/** Neither a name nor a size is promised. */
export const launchCameraAsync = (): Promise<object> =>
  pick((path) => ({ uri: pickerCopyOf(path), fileName: null, mimeType: 'image/jpeg' }));

/** An iPhone keeps its photos as HEIC, and converts them only if asked. */
export function launchImageLibraryAsync({
  preferredAssetRepresentationMode: mode = 'current',
}: {
  preferredAssetRepresentationMode?: string;
}): Promise<object> {
  const format = Platform.OS === 'ios' && mode !== 'compatible' ? 'heic' : 'jpeg';
  return pick((path) => ({
    uri: pickerCopyOf(path, `0F3A.${format}`),
    fileName: `${parse(path).name}.${format}`,
    mimeType: `image/${format}`,
  }));
}
