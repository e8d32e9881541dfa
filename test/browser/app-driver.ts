import { expect, test, type Page } from '@playwright/test';

import type { ProjectTab } from '../../src/project/project-tabs';
import type { Project } from '../../src/protocol/project-schema';

type QueryParameters = Record<string, string>;
type OpenOptions = { path?: string; projects?: Project[]; params?: QueryParameters };

/** Drives the browser preview of the app. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Loads the app as a guest who has skipped sign-in, unless `params.session` says otherwise. */
  async open({ path = '/', projects, params }: OpenOptions = {}) {
    if (projects) {
      await this.page.addInitScript((initialProjects) => {
        // Only the first load stores them, so that a reload shows what the app itself saved.
        if (!sessionStorage.getItem('isSeeded')) window.initialProjects = initialProjects;
        sessionStorage.setItem('isSeeded', 'true');
      }, projects);
    }
    await this.page.goto(`${path}?${new URLSearchParams({ session: 'guest', ...params })}`);
  }

  async openProject(project: Project, tab: ProjectTab = 'plan', params?: QueryParameters) {
    await this.open({ path: `/project/${project.id}/${tab}`, projects: [project], params });
    await expect(this.getButton('Back to Projects')).toBeVisible();
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async pressButton(name: string) {
    await this.getButton(name).click();
  }

  async fillField(name: string, text: string) {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  async selectTab(name: string) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async selectOption(groupName: string, optionName: string) {
    const group = this.page.getByRole('radiogroup', { name: groupName, exact: true });
    await group.getByRole('radio', { name: optionName, exact: true }).click();
  }

  /** Opens Properties, selects one option and closes the sheet. */
  async setProperty(groupName: string, optionName: string) {
    await this.pressButton('Properties');
    await this.selectOption(groupName, optionName);
    await this.pressButton('Done');
    await expect(this.page.getByRole('dialog', { name: 'Properties' })).toHaveCount(0);
  }

  async waitUntilSaved() {
    await expect(this.page.getByText('Saved', { exact: true })).toBeVisible();
  }

  /** Saves the current screen as `<name>-dark.png` and `<name>-light.png`. */
  async capture(name: string) {
    const { outputDirectory } = test.info().project.metadata;
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      // Reanimated transitions are not CSS animations, so Playwright cannot fast-forward them.
      await this.page.waitForTimeout(500);
      await this.page.screenshot({ path: `${outputDirectory}/${name}-${colorScheme}.png` });
    }
  }
}
