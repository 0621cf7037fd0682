/** The web build is served by the API's own server. */
export const SERVER_ADDRESS = process.env.EXPO_PUBLIC_API_URL ?? '';
