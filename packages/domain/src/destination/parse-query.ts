export interface QueryParameter {
  /** In lower case, because a QR code often holds the whole URI in upper case. */
  key: string;
  value: string;
}

/** Some wallets leave a `%` in a label unescaped. Such a value stays as it is. */
function decodeValue(value: string): string {
  try {
    return decodeURIComponent(value);
  } catch {
    return value;
  }
}

/** Returns the query parameters of `uri` in order, including repeated ones. Unlike `URLSearchParams`, keeps `+`. */
export function parseQuery(uri: string): QueryParameter[] {
  const query = /\?(.+)/.exec(uri)?.[1];
  return (query?.split('&') ?? []).map((pair) => {
    const [key = '', ...valueParts] = pair.split('=');
    return { key: key.toLowerCase(), value: decodeValue(valueParts.join('=')) };
  });
}

export function getQueryValues(parameters: QueryParameter[], key: string): string[] {
  return parameters.filter((parameter) => parameter.key === key).map(({ value }) => value);
}
