import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { Server } from './server';

/** On the sign-in screen, in either language. */
export async function askForCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: /E-mail|E-posta/ }).fill(email);
  await page.getByRole('button', { name: /^(Send code|Kod gönder)$/ }).click();
}

/** Signs in through the screens, opening the app first if the page is new. */
export async function signIn(
  page: Page,
  server: Server,
  email: string,
): Promise<void> {
  if (!page.url().startsWith(server.url)) await page.goto(`${server.url}/app/`);
  await askForCode(page, email);
  const boxes = page.getByRole('textbox', { name: /Sign-in code|Giriş kodu/ });
  await boxes.waitFor();
  await boxes.fill(server.relay.lastCode(email));
  await expect(boxes).toHaveCount(0);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** As when the user comes back to the app from another. */
export async function returnToApp(page: Page): Promise<void> {
  await page.evaluate(`for (const value of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }`);
}

/** No violation of WCAG 2.2 A or AA on what is showing, in the light theme and in the dark. */
export async function expectAccessible(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      'new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn)))',
    );
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .setLegacyMode()
      .analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`,
      ),
    );
    expect(found, `axe, ${colorScheme} theme`).toEqual([]);
  }
}
