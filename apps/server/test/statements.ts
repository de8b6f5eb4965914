export function requestStatement({ api }, query) {
  const { url, headers } = api.buildStatementRequest(query);
  return fetch(url, { headers });
}

export async function downloadText(user, query) {
  return (await requestStatement(user, query)).text();
}

/** Returns the given columns of each line of a statement that has no quoted cell. */
export async function downloadColumns(user, columnNames, query) {
  const [headers, ...lines] = (await downloadText(user, query))
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  return lines.map((cells) => columnNames.map((name) => cells[headers.indexOf(name)]));
}
