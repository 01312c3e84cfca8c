import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useSettings } from '@/data/settings';
import { Onboarding } from './Onboarding';

/** Onboarding leads to the account screens, a form check explains itself, and Health Connect links to privacy. */
const OPEN_ROUTES = /^(account|reset|form-check|summary|privacy)\b/;

/** Stands in for a screen rather than navigating away from it, so a link opened on a fresh install survives. */
export function OnboardingGate({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactElement;
}): ReactElement | null {
  const onboarded = useSettings((settings) => settings.onboarded);
  const focused = useIsFocused();
  if (onboarded || OPEN_ROUTES.test(routeName)) return children;
  return focused ? <Onboarding /> : null;
}
