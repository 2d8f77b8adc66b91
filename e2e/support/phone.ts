import { expect, type Page } from '@playwright/test';
import type { SimulatedDevice } from '../../apps/mobile/preview/device/state';
import { PASSWORD, type Actor } from '../../apps/server/test/support/actor';

export type DeviceChange = Partial<SimulatedDevice>;

export interface PhoneStart extends DeviceChange {
  theme?: 'dark' | 'light';
}

/** The phone app in a browser window of its own. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Opens the app, signed out. Location is already allowed, unless `start` says otherwise. */
  async open({ theme, ...start }: PhoneStart = {}) {
    const device = {
      deviceId: crypto.randomUUID(),
      locationPermission: 'granted',
      ...start,
    };
    await this.page.addInitScript(
      ([device, theme]) => {
        window.simulatedDeviceStart = device;
        const key = `${device.deviceId}/persist:attendance`;
        if (!theme || localStorage.getItem(key)) return;
        const preferences = {
          theme,
          language: null,
          serverUrl: null,
          method: null,
          primerSeen: false,
        };
        localStorage.setItem(
          key,
          JSON.stringify({ preferences: JSON.stringify(preferences) }),
        );
      },
      [device, theme],
    );
    await this.page.goto('/app/?alone');
  }

  /** Fills in Sign-in, in either language. */
  async submitSignIn(email: string, password = PASSWORD) {
    await this.page.getByLabel(/^(Work email|Email kerja)$/).fill(email);
    await this.page.getByLabel(/^(Password|Kata sandi)$/).fill(password);
    await this.button(/^(Sign in|Masuk)$/).click();
  }

  /** Signs in as the actor's own phone and waits for Home. The actor takes the new token, so its calls keep working. */
  async signIn(actor: Actor, start: PhoneStart = {}) {
    await this.open({ deviceId: actor.deviceId, ...start });
    const answer = this.page.waitForResponse('**/auth/sign-in');
    await this.submitSignIn(actor.employee.email);
    actor.token = (await (await answer).json()).token;
    await expect(this.button(/^(Home|Beranda)$/)).toBeVisible();
  }

  setDevice(change: DeviceChange) {
    return this.page.evaluate(
      change => window.simulatedDevice.set(change),
      change,
    );
  }

  /** A button of the screen in front. A string must be its whole name. */
  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  /** Text in sight. The screens and tabs behind stay in the document, and are left out. */
  text(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }
}
