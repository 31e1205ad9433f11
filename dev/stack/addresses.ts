import { portsFrom, PROJECT_ID } from '../ports';

export const LOOPBACK = '127.0.0.1';

/** How this computer reaches a stack that listens on `host`. */
export function stackAddresses(basePort: number, host = LOOPBACK) {
  const ports = portsFrom(basePort);
  const at = (port: number) => `${host === '0.0.0.0' ? LOOPBACK : host}:${port}`;
  return {
    authHost: at(ports.auth),
    firestoreHost: at(ports.firestore),
    functionsUrl: `http://${at(ports.functions)}/${PROJECT_ID}/us-central1`,
    hubUrl: `http://${at(ports.standIns)}`,
  };
}
