export const api = {
  /** The backup server's address, or `undefined` in a build without one. */
  baseUrl: process.env.EXPO_PUBLIC_API_URL || undefined,
};
