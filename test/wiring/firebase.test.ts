import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { readSettings } from '@/services/adapters/settings';

jest.mock('axios', () => ({ post: jest.fn() }));

const { createBackend, openFirebase } = jest.requireActual('@/services/adapters/firebase/backend');
const ACCOUNT = { localId: 'ada', email: 'ada@example.com' };
const TOKENS = { idToken: 'id-token', refreshToken: 'refresh', expiresIn: '3600' };

let backend;

beforeAll(async () => {
  globalThis.fetch = async () => ({
    ok: true,
    json: async () => ({ ...ACCOUNT, ...TOKENS, users: [ACCOUNT] }),
  });
  const { firebase, functionsUrl } = readSettings();
  backend = createBackend(openFirebase(firebase), functionsUrl);
  await backend.logins.signIn({ method: 'password', email: ACCOUNT.email, password: 'secret' });
});

test("the login is kept in the app's own AsyncStorage", async () => {
  const stored = await AsyncStorage.getItem('firebase:authUser:key:[DEFAULT]');
  expect(JSON.parse(stored)).toMatchObject({ uid: 'ada' });
});

test('a function is called at the configured address with the ID token', async () => {
  axios.post.mockResolvedValue({ data: { serverTime: 1, error: { code: 'already-paired' } } });
  await expect(backend.functions.call('createInvite', {})).rejects.toMatchObject({
    code: 'already-paired',
  });
  expect(axios.post.mock.lastCall[2]).toMatchObject({
    baseURL: 'https://functions.twinbell.example',
    headers: { Authorization: 'Bearer id-token' },
  });
});

test("a hotel's sign-in page counts as no answer, so nothing queued is dropped", async () => {
  axios.post.mockResolvedValue({ status: 200, data: '<html>Welcome</html>' });
  await expect(backend.functions.call('createInvite', {})).rejects.toMatchObject({
    code: 'unreachable',
    isPermanent: false,
  });
});
