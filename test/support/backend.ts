import { Refusal } from '@shared/api/refusals';
import { requestSchemas, type FunctionName } from '@shared/api/requests';
import type { Preferences } from '@shared/model/user';
import type { WakeEvent } from '@shared/model/wakeEvent';
import type { Backend, Database, Functions, Observer } from '@/services/backend';
import { LoginError, type Credential, type Logins, type SignedIn } from '@/services/identity';
import { never } from './appProcess';
import type { Phone } from './phone';

export const PASSWORD = 'correct horse';

const isInTouch = ({ online, world }: Phone) => online && world.server === 'up';

function loginsOf(phone: Phone): Logins {
  const { process } = phone;
  const signIn = async (credential: Credential): Promise<SignedIn> => {
    if (!isInTouch(phone)) throw new LoginError('network');
    if (credential.method !== 'password' || credential.password !== PASSWORD) {
      throw new LoginError('wrong-password');
    }
    const { email, method } = credential;
    const userId = email.split('@')[0]!;
    phone.setFirebaseUser(userId);
    return { login: { userId, email, method }, displayName: userId };
  };
  const signOut = async () => phone.setFirebaseUser(null);
  return {
    signIn,
    signOut,
    signUp: (email, password) => signIn({ method: 'password', email, password }),
    deleteLogin: signOut,
    sendPasswordReset: async () => {},
    onNewToken: process.on('token'),
    onUser(handler) {
      // Firebase's first word on the stored login waits for the network.
      if (phone.world.server !== 'hanging') {
        void Promise.resolve().then(() => process.emit('user', phone.firebaseUser));
      }
      return process.on<string | null>('user')(handler);
    },
  };
}

/** One app process's line to the modelled server. */
export function backendOf(phone: Phone): Backend {
  const { world, process } = phone;

  async function write<Result>(work: () => Result): Promise<Result> {
    if (world.server === 'hanging') await never();
    if (!isInTouch(phone)) throw new Refusal('unreachable');
    if (!phone.firebaseUser) throw new Refusal('unauthenticated');
    const result = await work();
    world.notify();
    return result;
  }

  function watch<Value>(name: string, read: () => Value, { next, error }: Observer<Value>) {
    let last: Value | undefined;
    const look = () => {
      if (phone.brokenListeners.has(name)) {
        stop();
        error();
      } else if (isInTouch(phone) && read() !== last) next((last = read()));
    };
    const stop = process.on('server')(look);
    void Promise.resolve().then(look);
    return stop;
  }

  const database: Database = {
    watchProfile: (id, observer) => watch('profile', () => world.account(id).profile, observer),
    watchStatus: (id, observer) => watch('status', () => world.statuses.get(id) ?? null, observer),
    watchContact: (_, observer) => watch('contact', () => true, observer),
    watchQuestions: (id, observer) =>
      watch('questions', () => world.account(id).questions, observer),
    watchFeed({ name, userId, cursor: start }, observer) {
      const feed = world.account(userId).feeds[name];
      let heardUpTo = start;
      const next = (cursor: number) => {
        const items = feed.since(heardUpTo);
        heardUpTo = cursor;
        phone.documentsRead += items.length;
        observer.next({ items, cursor });
      };
      return watch(name, () => feed.writes.length, { next, error: observer.error });
    },
    ...process.mortal({
      savePreferences: (id: string, patch: Partial<Preferences>) =>
        write(() => void (world.account(id).profile = { ...world.account(id).profile, ...patch })),
      saveWakeEvent: (event: WakeEvent) =>
        write(() => world.account(event.userId).saveWakeEvent(event)),
    }),
  };

  async function call(name: FunctionName, request: unknown) {
    world.calls.push({ name, request, at: world.now });
    const result = await write(() => {
      const { data } = requestSchemas[name].safeParse(request);
      if (!data) throw new Refusal('bad-request');
      const handler = world.overrides[name] ?? world.account(phone.firebaseUser!).handlers[name];
      return handler?.(data as never) ?? null;
    });
    return { result, serverTime: world.now };
  }

  return {
    logins: loginsOf(phone),
    functions: process.mortal({ call }) as Functions,
    database,
    push: { register: async () => phone.firebaseUser, onReceive: process.on('push') },
  };
}
