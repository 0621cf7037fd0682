export const ridesStrings = {
  home: {
    title: 'Your rides',
    quota: (remaining: number, limit: number): string =>
      `${remaining} of ${limit} forecasts left this week`,
    unlimited: { trial: 'Pro trial: unlimited forecasts', pro: 'Pro: unlimited forecasts' },
    routes: 'Routes',
    search: 'Search routes',
    clearSearch: 'Clear the search',
    noMatch: 'No route has that in its name.',
    empty: 'Connect a platform or import a GPX file',
    syncing: 'Your routes are on their way',
    noneSynced: 'No routes have synced yet',
    noneSyncedDetail:
      'Routes that you save on your platform show up here. You can also import one.',
    emptyDetail: 'Then pick a route and a time, and we will tell you what to wear.',
    connect: 'Connect a platform',
    import: 'Import a GPX file',
    importShort: 'Import GPX',
    sample: 'Try a sample route',
    fileBadge: 'GPX',
    climbing: (height: string): string => `${height} of climbing`,
    noHeights: 'no height data',
  },
  importRoute: {
    title: 'Import route',
    heading: 'Add a route from a GPX file',
    detail:
      'Export it from your route planner or bike computer. A planned route or a recorded ride will do, under 1,000 km and up to 100 MB.',
    choose: 'Choose a GPX file',
    already: 'You already have this route, so it was not added twice.',
    whichRide: 'Which ride?',
    severalRides: (rides: number): string =>
      `This file holds ${rides} rides from one start. We took the first. Tap it to go on, or pick another in its place.`,
    unnamed: (track: number): string => `Track ${track}`,
    taken: 'Imported',
    late: (route: string): string => `${route} is on Home.`,
  },
  deleteRoute: {
    action: 'Delete route',
    question: 'Delete this route?',
    importAgain: 'You can import its file again later.',
    staysAway: (platform: string): string =>
      `It stays on ${platform}, but syncing will not bring it back here.`,
    hasForecasts: 'Its forecasts in History hold its name and its line on the map.',
    routeOnly: 'Delete only the route',
    withForecasts: 'Delete its forecasts too',
    done: 'Route deleted',
  },
  history: {
    title: 'History',
    views: 'History views',
    tabs: { forecasts: 'Forecasts', patterns: 'Patterns' },
    empty: 'No forecasts yet',
    emptyDetail: 'Pick a route on Home and plan a ride. Each forecast is kept here.',
    made: (day: string): string => `Checked: ${day}`,
    over: (forecasts: number): string =>
      forecasts === 1 ? 'From your one forecast' : `Over your last ${forecasts} forecasts`,
    averageStart: 'Average start',
    rainFrequency: 'Rain',
    rainy: (rainy: number, forecasts: number): string => `${rainy} of ${forecasts}`,
    topItems: 'Most recommended',
  },
} as const;
