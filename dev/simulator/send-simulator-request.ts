/** Sends one request to the simulator at `simulatorUrl`, and rejects with its message if it responds with an error. */
export async function sendSimulatorRequest<Result>(
  simulatorUrl: string,
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(simulatorUrl + path, {
    method,
    headers: body && { 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  const responseBody: unknown = await response.json();
  if (!response.ok) {
    throw new Error(`${method} ${path} failed: ${(responseBody as Error).message}`);
  }
  return responseBody as Result;
}
