import { PROJECT_ID } from '../../../dev/ports';
import { stackAddresses } from '../../../dev/stack/addresses';
import type { Phone } from '../../../dev/driver/phone';

const { firestoreHost } = stackAddresses(Number(process.env.TWINBELL_BASE_PORT));

/** Reads past the rules, to see what the server really holds for a phone's account. */
export async function onServer(phone: Phone, path = '') {
  const { profile } = await phone.stored();
  const documents = `http://${firestoreHost}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const headers = { authorization: 'Bearer owner' };
  return (await fetch(`${documents}/users/${profile.id}${path}`, { headers })).json();
}

export const countOnServer = async (phone: Phone, collection: string) =>
  (await onServer(phone, `/${collection}`)).documents?.length ?? 0;
