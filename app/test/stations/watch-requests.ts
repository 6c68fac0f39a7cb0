import { closeAfterTest } from '../support/opened';

/** Lists the app's requests. While `areFailing` is set, the backend answers each with a 503. */
export function watchRequests() {
  const realFetch = globalThis.fetch;
  const requests = { urls: [], areFailing: false };
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (input, init) => {
    requests.urls.push(new URL(input.url ?? input));
    return requests.areFailing ? new Response('', { status: 503 }) : realFetch(input, init);
  });
  closeAfterTest(() => spy.mockRestore());
  return requests;
}
