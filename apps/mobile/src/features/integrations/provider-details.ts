import type { ProviderId, ProviderLink } from '@tracker/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Route from 'lucide-react-native/icons/route';
import Watch from 'lucide-react-native/icons/watch';

interface ProviderDetails {
  name: string;
  icon: LucideIcon;
  kind: 'ring' | 'platform';
  purpose: string;
  disconnectEffect: string;
}

export const PROVIDER_DETAILS: Record<ProviderId, ProviderDetails> = {
  oura: {
    name: 'Oura',
    icon: CircleDot,
    kind: 'ring',
    purpose: 'Bring in sleep, HRV and workouts',
    disconnectEffect: 'New nights and workouts stop coming in. What’s already here stays.',
  },
  strava: {
    name: 'Strava',
    icon: Route,
    kind: 'platform',
    purpose: 'Share sessions you finish',
    disconnectEffect: 'New sessions stop going to Strava. What you’ve already shared stays there.',
  },
  intervals: {
    name: 'intervals.icu',
    icon: Watch,
    kind: 'platform',
    purpose: 'Sync workouts both ways',
    disconnectEffect: 'Workouts and sleep stop syncing. What has already synced stays in both places.',
  },
};

interface LinkProblem {
  title: string;
  message: string;
  needsReconnect: boolean;
}

export function describeLinkProblem(
  { error, isLastUploadRejected }: ProviderLink,
  name: string,
): LinkProblem | null {
  switch (error) {
    case 'revoked':
      return {
        title: 'Access has ended',
        message: `Sign in to ${name} again to keep syncing.`,
        needsReconnect: true,
      };
    case 'forbidden':
      return {
        title: 'Some access is missing',
        message: `Check that your ${name} account is active, then allow everything it lists.`,
        needsReconnect: true,
      };
    case 'rateLimited':
      return {
        title: `${name} is busy`,
        message: 'It asked us to wait. Syncing continues by itself.',
        needsReconnect: false,
      };
    case 'unavailable':
      return {
        title: 'The last sync didn’t finish',
        message: `We’ll try ${name} again shortly. Nothing is lost.`,
        needsReconnect: false,
      };
    case null:
      return isLastUploadRejected
        ? {
            title: 'A session wasn’t shared',
            message: `${name} didn’t accept your last session. It’s still saved here.`,
            needsReconnect: false,
          }
        : null;
  }
}
