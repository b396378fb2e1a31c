import AxeBuilder from "@axe-core/playwright";
import { type BrowserContextOptions, test as base, expect, type Page } from "@playwright/test";
import type { Session } from "../../core/src/contract/auth";
import { type ProductServer, startProduct } from "../../server/src/testing/product";

interface Fixtures {
  /** Options for `serve`, such as `["--demo"]`. */
  serveOptions: string[];
  /** The built server, in a process and on a database of this test's own. */
  server: ProductServer;
  /** Opens `path` in a browser context of its own, signed in as `who`. */
  visit(who: Session | undefined, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serveOptions: [[], { option: true }],

  server: async ({ serveOptions }, use) => {
    const server = await startProduct({ options: serveOptions });
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  visit: async ({ browser, server }, use) => {
    const pages: Page[] = [];
    const problems: string[] = [];
    await use(async (who, path = "/", options) => {
      const localStorage = who
        ? [{ name: "session", value: JSON.stringify({ token: who.token, user: who.user }) }]
        : [];
      const storageState = { cookies: [], origins: [{ origin: options?.baseURL ?? server.url, localStorage }] };
      const page = await (await browser.newContext({ baseURL: server.url, storageState, ...options })).newPage();
      page.on("pageerror", (error) => problems.push(String(error.stack)));
      page.on("request", (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1)/.test(request.url())) problems.push(`Called a third party: ${request.url()}`);
      });
      pages.push(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(problems).toEqual([]);
  },
});

/** Runs axe on the page as it stands, in light and in dark. */
export async function expectAccessible(page: Page): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    expect(
      violations.map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes.map(({ html }) => html).join(" ")}`),
    ).toEqual([]);
  }
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: typeof name === "string" });
export const field = (page: Page, name: string | RegExp) => page.getByRole("textbox", { name });
export const choice = (page: Page, name: string) =>
  page.getByRole("radio", { name, exact: true }).or(page.getByRole("checkbox", { name, exact: true }));
export const tab = (page: Page, name: string) => page.getByRole("tab", { name });

/** Screens further back in the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

export { expect };
