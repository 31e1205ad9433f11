import { create as createHttp } from 'axios';
import express, { urlencoded } from 'express';
import { listen } from '../../dev/hub/listen';

export const HANG = 'hang';

/** Answers each path in `replies` with its `[status, body]`, and any other with `fallback`. */
export function mockServer(fallback) {
  const mock = { http: createHttp({ proxy: false }) };
  let server;
  // Only a reply that never comes is timed, so a slow machine cannot fail the others.
  mock.http.interceptors.request.use((config) =>
    Object.values(mock.replies).includes(HANG) ? { ...config, timeout: 100 } : config,
  );

  function answer(request, response) {
    mock.requests.push(request);
    const reply = mock.replies[request.path] ?? fallback;
    if (reply !== HANG) response.status(reply[0]).send(reply[1]);
  }

  beforeAll(async () => {
    server = await listen(express().use(urlencoded(), answer));
    mock.http.defaults.baseURL = server.url;
  });
  beforeEach(() => {
    Object.assign(mock, { replies: {}, requests: [] });
  });
  afterAll(() => server.stop());
  return mock;
}
