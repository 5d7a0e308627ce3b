/** A scheme, a host, an optional port and an optional path. */
const BASE_URL_PATTERN = /^https?:\/\/[\w.-]+(:\d{1,5})?(\/[^\s?#]*)?$/;

/** Returns the API's base URL without a trailing slash, or throws if `value` is not usable. */
export const parseApiUrl = (
  value: string | undefined,
  {isRelease}: {isRelease: boolean},
): string => {
  const url = value?.trim() ?? '';
  if (!BASE_URL_PATTERN.test(url)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be a base URL such as https://api.example.org, but is "${url}"`,
    );
  }
  if (isRelease && !url.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must use HTTPS in a release build, but is "${url}"`,
    );
  }
  return url.replace(/\/+$/, '');
};
