export const commonStrings = {
  appName: 'Cycling Weather Gear',
  common: {
    retry: 'Try again',
    cancel: 'Cancel',
    back: 'Back',
    loading: 'Loading',
    showMore: 'Show more',
    offline: 'No connection. Showing what is saved on this device.',
    today: 'Today',
    tomorrow: 'Tomorrow',
    yesterday: 'Yesterday',
    duration: (hours: number, minutes: number): string =>
      [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' '),
    range: (from: string, to: string): string => `${from} to ${to}`,
    dayAndTime: (day: string, time: string): string => `${day}, ${time}`,
    lostTitle: 'Nothing here',
    lost: 'This link leads nowhere in the app.',
    goHome: 'Go to Home',
  },
  failures: {
    offline: 'No connection. Check your network and try again.',
    timeout: 'The server took too long to answer. Try again.',
    server: 'The server is having trouble. Try again in a moment.',
    signedOut: 'You are signed out. Sign in again.',
    unexpected: 'Something went wrong. Try again.',
  },
  tabs: { home: 'Home', history: 'History', preferences: 'Preferences', account: 'Account' },
} as const;
