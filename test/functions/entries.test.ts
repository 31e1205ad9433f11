import https from 'node:https';
import axios, { AxiosError } from 'axios';
import { requestSchemas } from '@shared/api/requests';
import { hostInProcess } from '../../dev/functions/hostInProcess';
import { DEV_APPLE_KEY, DEV_BUNDLE_ID } from '../../dev/hub/appleAccount';
import { listen } from '../../dev/hub/listen';
import { TEST_LOGINS } from '../../dev/logins';
import { stackAddresses } from '../../dev/stack/addresses';
import { auth, newPerson, outcome } from './backend';
import { callerAt, postJson } from './caller';

describe('the production entry', () => {
  const askedHosts = [];
  let entry, server;

  beforeAll(async () => {
    Object.assign(process.env, {
      GCLOUD_PROJECT: auth.app.options.projectId,
      APP_ID: DEV_BUNDLE_ID,
      APPLE_STORE_KEY: DEV_APPLE_KEY.pem,
    });
    // Answers in place of the network, as Apple does for a transaction that it never made.
    axios.defaults.adapter = async (config) => {
      askedHosts.push(new URL(config.url).host);
      const response = { status: 404, data: { errorCode: 4040010 } };
      throw new AxiosError('Not found', 'ERR_BAD_REQUEST', config, null, response);
    };
    jest.spyOn(https, 'request').mockImplementation(() => {
      throw new Error('No request may leave this computer.');
    });
    // The folder alone would resolve to the built bundle, which has an axios of its own.
    entry = await import('../../server/index');
    server = await listen(hostInProcess(entry));
  });
  afterAll(async () => {
    await server.stop();
    jest.restoreAllMocks();
  });

  test('exports every function and no dev tool', () => {
    const expected = [...Object.keys(requestSchemas), 'appleRelay', 'recheckPurchases'];
    expect(Object.keys(entry).sort()).toEqual(expected.sort());
  });

  test("asks only Apple about the stand-in store's receipt, and refuses it", async () => {
    const ada = await newPerson();
    const claim = { receipt: await ada.pay('pro.lifetime'), price: null, snooze: null };
    expect(await outcome(callerAt(server.url, ada.idToken)('verifyPurchase', claim))).toBe(
      'receipt-invalid',
    );
    expect(askedHosts).toEqual(['api.storekit.apple.com', 'api.storekit-sandbox.apple.com']);
    expect(https.request).not.toHaveBeenCalled();
    expect((await ada.profile()).proStatus).toBe('none');
  });

  test('takes no clock from the request', async () => {
    const call = callerAt(server.url, (await newPerson()).idToken);
    expect((await call('createInvite', {}, { now: 1 })).expiresAt).toBeGreaterThan(Date.now());
  });
});

describe('the dev stack', () => {
  const { functionsUrl, hubUrl } = stackAddresses(Number(process.env.TWINBELL_BASE_PORT));

  test.each(TEST_LOGINS)('has the login $email', async ({ email, displayName }) => {
    expect((await auth.getUserByEmail(email)).displayName).toBe(displayName);
  });

  test('serves the bundled functions from the emulator, wired to its hub', async () => {
    const ada = await newPerson();
    const call = callerAt(functionsUrl, ada.idToken);
    const order = {
      storeAccount: ada.id,
      productId: 'twinbell.snooze.t099',
      accountToken: ada.accountToken,
    };
    const bought = await (await postJson(`${hubUrl}/store/buy`, order)).json();
    expect((await postJson(`${hubUrl}/store/buy`, order)).status).toBe(409);
    expect(await (await postJson(`${hubUrl}/store/list`, order)).json()).toEqual({
      unfinished: [bought],
      owned: [],
    });

    const claim = { receipt: { ...bought, store: 'apple' }, price: null, snooze: null };
    expect((await call('verifyPurchase', claim)).recorded).toBe('credit');
    await call('devBareWrite', { userId: ada.id, value: 3 });
    expect((await ada.status()).snoozeCount).toBe(3);
  });
});
