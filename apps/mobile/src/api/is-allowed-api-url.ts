const LOCAL_HOST_PATTERNS = [
  /^(localhost|[\w-]+\.local)$/i,
  /^(10|127)(\.\d+){3}$/,
  /^172\.(1[6-9]|2\d|3[01])(\.\d+){2}$/,
  /^192\.168(\.\d+){2}$/,
];

/** Returns true for HTTPS, and for plain HTTP to a host that cannot be on the internet. */
export function isAllowedApiUrl(apiUrl: string): boolean {
  const [, plainHttpHost = ''] = /^http:\/\/([\w.-]+)(:\d+)?$/i.exec(apiUrl) ?? [];
  return /^https:\/\//i.test(apiUrl) || LOCAL_HOST_PATTERNS.some((pattern) => pattern.test(plainHttpHost));
}
