import type { Twinbell } from '@/flows/app';
import type { Session } from '@/flows/session';
import type { controls, Controls } from '../standIns/controls';
import type { tray } from '../standIns/notificationCentre';

declare global {
  interface Window {
    twinbell: { app: Twinbell; controls: typeof controls; tray: typeof tray };
    session(): Session;
    audioElements: HTMLAudioElement[];
    /** The file that each preloaded sound came from, by its blob address. */
    blobSources: Record<string, string | undefined>;
  }
}

/** Runs in the page before the app, so that what really plays can be observed. */
export function installProbes(standIns: Partial<Controls>): void {
  window.session = () => window.twinbell.app.state.getState().session as Session;

  window.audioElements = [];
  window.Audio = new Proxy(Audio, {
    construct(Element, [source]) {
      const element = new Element(source);
      window.audioElements.push(element);
      return element;
    },
  });

  window.blobSources = {};
  const origins = new WeakMap<object, string>();
  const { blob } = Response.prototype;
  const { createObjectURL } = URL;
  Response.prototype.blob = async function () {
    const read = await blob.call(this);
    origins.set(read, this.url);
    return read;
  };
  URL.createObjectURL = (object) => {
    const address = createObjectURL(object);
    window.blobSources[address] = origins.get(object);
    return address;
  };

  const key = 'twinbell-dev/controls';
  if (location.protocol === 'http:' && !localStorage.getItem(key)) {
    localStorage.setItem(key, JSON.stringify({ state: standIns, version: 0 }));
  }
}
