import { Platform } from 'react-native';
import { hermes } from './hermes';
import type { DescribeSystem } from './types';

export const describeSystem: DescribeSystem = () => {
  const system = Platform.OS === 'android' ? 'Android API' : 'iOS';
  const engine = hermes
    ? `Hermes ${hermes.getRuntimeProperties()['OSS Release Version']}`
    : 'not Hermes';
  return `System: ${system} ${Platform.Version}\nEngine: ${engine}`;
};
