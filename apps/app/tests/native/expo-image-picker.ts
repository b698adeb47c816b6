import { phone } from './phone';

export const requestCameraPermissionsAsync = (): Promise<object> =>
  Promise.resolve({ granted: phone.allowsCamera });

/** Neither a name nor a size is promised. */
export const launchCameraAsync = (): Promise<object> =>
  Promise.resolve({
    assets: phone.picked.map((path) => ({
      uri: `file://${path}`,
      fileName: null,
      mimeType: 'image/jpeg',
    })),
  });

export const launchImageLibraryAsync = launchCameraAsync;
