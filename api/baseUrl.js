const HTTPS_PATTERN = /^https:\/\//i;
const LOOPBACK_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/i;

/**
 * `baseUrl` if it may be used, or else `null`. A release sends no token or diary over the network
 * in clear text; loopback traffic does not leave the device.
 */
export function getAllowedBaseUrl(baseUrl, { isRelease }) {
  if (!baseUrl) return null;
  return !isRelease || HTTPS_PATTERN.test(baseUrl) || LOOPBACK_PATTERN.test(baseUrl)
    ? baseUrl
    : null;
}
