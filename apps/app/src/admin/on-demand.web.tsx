import { lazy, Suspense, type ComponentType } from 'react';
import type * as Screens from './server-screens';

function onDemand(name: keyof typeof Screens): ComponentType {
  const Screen = lazy(async () => ({ default: (await import('./server-screens'))[name] }));
  return function OnDemand() {
    return (
      <Suspense>
        <Screen />
      </Suspense>
    );
  };
}

export const AccountScreen = onDemand('AccountScreen');
export const AdminScreen = onDemand('AdminScreen');
