/** The API is on the page's host: on the same port, unless EXPO_PUBLIC_WEB_API_PORT is set. */
export function getServerUrl() {
  const url = new URL(window.location.origin);
  url.port = process.env.EXPO_PUBLIC_WEB_API_PORT || url.port;
  return url.origin;
}
