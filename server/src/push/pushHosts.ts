/** The push services of Chrome, other Chromium builds, Firefox, Safari and Edge. */
const BROWSERS_HOSTS = [
  "fcm.googleapis.com",
  "jmt17.google.com",
  "updates.push.services.mozilla.com",
  "*.push.apple.com",
  "*.notify.windows.com",
];

/** A user chooses the endpoint, so without this list they could aim the server at any address. */
export const isAllowedEndpoint = (endpoint: string, listedHosts: string[]): boolean => {
  const url = URL.parse(endpoint);
  if (url?.protocol !== "https:" || url.username || url.password) return false;
  return [...BROWSERS_HOSTS, ...listedHosts].some((host) =>
    host.startsWith("*.") ? url.host.endsWith(host.slice(1)) : url.host === host,
  );
};
