import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { portsFrom, PROJECT_ID } from '../ports';

/** The services sit beside whichever address served the app. */
const served = Platform.OS === 'web' ? location.host : (Constants.expoConfig?.hostUri ?? '');
const [hostName = '', appPort] = served.split(':');

export const host = hostName;
export const ports = portsFrom(Number(appPort));
export const functionsUrl = `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;

/** The local server follows the caller's clock, so that a test can move time for both. */
export const clockHeader = () => ({ 'x-dev-now': String(Date.now()) });

export async function post<Reply>(url: string, body: object): Promise<Reply> {
  const headers = { 'content-type': 'application/json', ...clockHeader() };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
  return response.json();
}

export const askHub = <Reply>(path: string, body: object) =>
  post<Reply>(`http://${host}:${ports.standIns}${path}`, body);
