import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** The check is for phones, and none of its code is in the web app. */
export function CheckScreen(): ReactNode {
  return <Redirect href="/settings" />;
}
