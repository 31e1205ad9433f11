import type { Backend } from '@/services/backend';
import type { RuntimeState } from '@/stores/runtimeStore';
import { watchStore } from '../money/store';
import { receivePush } from '../partner/nudges';
import { serverNow } from '../server';
import type { Session } from '../session';
import { startOutbox } from '../outbox/outbox';
import { followDocuments } from './documents';
import { followFeeds } from './feeds';

/** What the listeners' targets depend on, besides the login and the pairing. */
const LISTENER_FACTS = ['online', 'profileIsCurrent', 'damagedMonths'] as const;

const isHearing = ({ inContact, alarmsAreCurrent }: RuntimeState) => inContact && alarmsAreCurrent;

/** Starts all that needs the server, and returns a way to send what is still queued. */
export function connect(session: Session, { logins, database, push }: Backend) {
  const { services, store, runtime } = session;
  const flush = startOutbox(session);
  const listeners = [...followDocuments(session, database), ...followFeeds(session, database)];
  const visitStore = watchStore(session);
  const refreshListeners = () => listeners.forEach((refresh) => refresh());

  function resume() {
    refreshListeners();
    if (runtime.getState().login !== 'valid') return;
    void flush();
    push.register().catch(session.report);
  }

  [
    push.onReceive((message) => receivePush(session, message)),
    runtime.subscribe((state, former) => {
      if (isHearing(former) && !isHearing(state))
        runtime.setState({ contactLostAt: serverNow(session) });
      const isBack = state.login !== former.login || (state.online && !former.online);
      if (isBack) void visitStore();
      const heardAgain = state.inContact && !former.inContact;
      if (isBack || heardAgain || (state.alarmsAreCurrent && !former.alarmsAreCurrent)) resume();
      else if (LISTENER_FACTS.some((fact) => state[fact] !== former[fact])) refreshListeners();
    }),
    store.subscribe(({ profile }, former) => {
      if (profile.pairingId !== former.profile.pairingId) refreshListeners();
    }),
    services.lifecycle.onChange((inForeground) => {
      if (!inForeground) return;
      resume();
      void visitStore();
    }),
    logins.onNewToken(resume),
    logins.onUser((userId) =>
      runtime.setState({ login: userId === session.login.userId ? 'valid' : 'lost' }),
    ),
  ].forEach(session.onClose);
  return flush;
}
