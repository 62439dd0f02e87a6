import { expect } from './browser';

const MAX_TAB_PRESSES = 150;

/** Operates a page with the mouse. A string `name` is a control's exact accessible name. */
export class PointerUser {
  constructor(readonly page) {}

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(name) {
    return this.getControl('textbox', name);
  }

  activateControl(role, name) {
    return this.getControl(role, name).click();
  }

  pressButton(name) {
    return this.activateControl('button', name);
  }

  followLink(name) {
    return this.activateControl('link', name);
  }

  enterText(name, text) {
    return this.getField(name).fill(text);
  }

  /** `date` is YYYY-MM-DD. */
  enterDate(name, date) {
    return this.getField(name).fill(date);
  }
}

/** Operates a page with key presses only: focus moves by Tab, never by script. */
export class KeyboardUser extends PointerUser {
  async tabTo(control) {
    await expect(control).toBeEnabled();
    for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
      if (await control.evaluateAll((elements) => elements.includes(document.activeElement))) return;
      await this.page.keyboard.press('Tab');
    }
    throw new Error(`${control} did not receive focus within ${MAX_TAB_PRESSES} Tab presses.`);
  }

  async activateControl(role, name) {
    await this.tabTo(this.getControl(role, name));
    await this.page.keyboard.press(role === 'checkbox' || role === 'radio' ? 'Space' : 'Enter');
  }

  async enterText(name, text) {
    await this.tabTo(this.getField(name));
    await this.page.keyboard.press('ControlOrMeta+A');
    await this.page.keyboard.type(text);
  }

  /** The day of `date` must equal its month, because the order of the two segments depends on the system locale. */
  async enterDate(name, date) {
    const [year, month, day] = date.split('-');
    await this.tabTo(this.getField(name));
    await this.page.keyboard.type(day + month + year);
    await expect(this.getField(name)).toHaveValue(date);
  }
}
