import Constants from 'expo-constants';

const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** In development, the server is taken to run beside the bundler. */
export const SERVER_ADDRESS = process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:8787`;
