import { expect } from '@playwright/test';
import { Key } from 'selenium-webdriver';
import { password } from '../../acceptance/support/RunningServer';

/** Runs in the page. The last match is in the topmost sheet. */
function findControl(source) {
  const controls = 'button, a, input, textarea, [tabindex], [role=tab], [role=textbox]';
  return [...document.querySelectorAll<HTMLElement>(controls)].findLast(
    (control) =>
      control.getAttribute('role') !== 'dialog' &&
      control.checkVisibility({ visibilityProperty: true }) &&
      !control.closest('[inert], [aria-hidden=true]') &&
      new RegExp(source).test(control.getAttribute('aria-label') ?? control.innerText.trim()),
  );
}

/** The app in a browser that WebDriver drives, in English. Names are patterns for a whole label. */
export class Tab {
  constructor(
    readonly driver,
    private readonly origin: string,
  ) {}

  open(address: string) {
    return this.driver.get(new URL(address, this.origin).href);
  }

  /** WebDriver's own refresh goes past the service worker in Firefox, as no user's does. */
  async reload() {
    await this.open(await this.driver.getCurrentUrl());
  }

  evaluate(script, ...values) {
    return this.driver.executeScript(script, ...values);
  }

  /** Waits for the control, and tries again if it is covered or redrawn meanwhile. */
  async tap(name: string) {
    await expect(async () => {
      const control = await this.evaluate(findControl, `^(${name})$`);
      expect(control, name).toBeTruthy();
      // The app takes a second tap within a moment for a double tap.
      await this.driver.sleep(400);
      await control.click();
    }).toPass({ timeout: 30_000 });
  }

  type(text: string) {
    return this.driver.actions().sendKeys(text.replaceAll('\n', Key.RETURN)).perform();
  }

  chord(modifier: string, keys: string) {
    return this.driver.actions().keyDown(modifier).sendKeys(keys).keyUp(modifier).perform();
  }

  async fill(name: string, text: string) {
    await this.tap(name);
    await this.type(text);
  }

  async expectText(text: string) {
    await expect.poll(() => this.evaluate(() => document.body.innerText)).toContain(text);
  }

  async expectNote(text: string) {
    const lines = () => [...document.querySelectorAll('.cm-line')].map((line) => line.textContent);
    await expect.poll(() => this.evaluate(lines)).toEqual(text.split('\n'));
  }

  async signIn(email: string, path: string) {
    await this.open(path);
    await this.fill('Email', email);
    await this.fill('Password', `${password}\n`);
  }
}
