/** Where the development services listen. Tests shift the whole set, to run beside `npm run dev`. */
export const portsFrom = (base: number) => ({
  app: base,
  auth: base + 1,
  firestore: base + 2,
  functions: base + 3,
  standIns: base + 4,
});

export const DEFAULT_BASE_PORT = 8081;
export const PROJECT_ID = 'demo-twinbell';
