import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { Script, createContext } from 'node:vm';
import { coreModules } from './core-modules.mjs';
import { libraryModules } from './library-modules.mjs';
import { createScreen } from './screen.mjs';

const PATIENCE_MS = 60_000;
/** The parts of Intl that Hermes has. */
const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;

/** Holds a stand-in to its module's interface. A method whose answer is not written here fails when called. */
function following(methods, name, standIn, crash) {
  for (const method of Object.keys(standIn))
    assert(
      methods.some(({ name }) => name === method),
      `${name} declares no ${method}`,
    );
  const others = methods.map(({ name: method, typeAnnotation }) => [
    method,
    typeAnnotation.returnTypeAnnotation?.type === 'VoidTypeAnnotation'
      ? () => undefined
      : () => crash(new Error(`${name}.${method} has no stand-in`)),
  ]);
  return { ...Object.fromEntries(others), ...standIn };
}

/** Runs a release bundle with the globals that React Native gives it, and no others. What it stores outlives a restart. */
export class Phone {
  stored = new Map();
  keychain = new Map();
  disk = new Map();
  reminders = new Map();
  keys = [];
  prompts = 0;
  crashes = [];
  crash = error => void this.crashes.push(error);

  constructor({ bundle, ...traits }) {
    Object.assign(this, traits);
    this.script = new Script(readFileSync(bundle, 'utf8'), {
      filename: bundle,
    });
  }

  start(link) {
    const running = new AbortController();
    const callable = new Map();
    const guarded =
      work =>
      (...args) => {
        try {
          if (!running.signal.aborted) work(...args);
        } catch (error) {
          this.crash(error);
        }
      };
    const timer =
      set =>
      (work, ms, ...args) =>
        +set(guarded(work), ms, ...args).unref();
    const global = createContext({
      RN$Bridgeless: true,
      RN$registerCallableModule: (name, make) => callable.set(name, make),
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
      HermesInternal: { hasPromise: () => true },
      Intl: { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales },
      Date,
      setTimeout: timer(setTimeout),
      setInterval: timer(setInterval),
      clearTimeout,
      clearInterval,
      requestAnimationFrame: work =>
        timer(setTimeout)(work, 16, performance.now()),
      cancelAnimationFrame: clearTimeout,
      nativeLoggingHook() {},
      __nativeComponentRegistry__hasComponent: () => true,
    });
    Object.assign(this, {
      global,
      link,
      screen: createScreen(),
      stopped: running.signal,
      stop: () => running.abort(),
      emit: guarded((...event) =>
        callable
          .get('RCTDeviceEventEmitter')()
          .emit(...event),
      ),
    });
    const modules = { ...coreModules(this), ...libraryModules(this) };
    for (const [name, methods] of Object.entries(this.interfaces))
      modules[name] &&= following(methods, name, modules[name], this.crash);
    global.nativeModuleProxy = modules;
    global.nativeFabricUIManager = this.screen.manager;
    this.script.runInContext(global);
    assert.ifError(this.crashes[0]);
    global.RN$AppRegistry.runApplication('Hadir', {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
  }

  async until(what, check) {
    const deadline = performance.now() + PATIENCE_MS;
    while (performance.now() < deadline) {
      await sleep(20);
      assert.ifError(this.crashes[0]);
      const found = await check();
      if (found) return found;
    }
    throw new Error(
      `${this.platform} never got to "${what}". It shows: ${this.screen.texts().join(' | ')}`,
    );
  }

  see(name) {
    return this.until(name, () => this.screen.find(name));
  }

  async tap(name) {
    this.screen.tap(await this.see(name));
  }

  async type(label, text) {
    this.screen.type(await this.see(label), text);
  }
}
