import { BackHandler } from 'react-native';
import type { InterceptBack } from './types';

export const interceptBack: InterceptBack = (close) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  return () => subscription.remove();
};
