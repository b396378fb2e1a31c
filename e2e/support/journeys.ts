import type { Locator, Page } from "@playwright/test";
import { button, expect, field } from "./test";

const WORDS = {
  en: {
    create: "Create an account",
    seeker: /Find a job/,
    employer: /Hire people/,
    name: "Your name",
    date: ["Month", "Day", "Year"],
    email: "Email",
    send: "Email me a code",
  },
  es: {
    create: "Crear una cuenta",
    seeker: /Buscar empleo/,
    employer: /Contratar/,
    name: "Tu nombre",
    date: ["Mes", "Día", "Año"],
    email: "Correo electrónico",
    send: "Enviarme un código",
  },
};

/** From Welcome to the request for a code. */
export async function askToSignUp(page: Page, { email, role = "seeker", born = "01/15/2000", language = "en" }) {
  const words = WORDS[language];
  await button(page, words.create).click();
  await page.getByRole("radio", { name: words[role] }).click();
  await field(page, words.name).fill("Test person");
  for (const [index, part] of born.split("/").entries())
    await page.getByRole("textbox", { name: words.date[index], exact: true }).fill(part);
  await field(page, words.email).fill(email);
  await button(page, words.send).click();
}

export async function enterCode(page: Page, code: string) {
  await field(page, /Six-digit code|seis dígitos/).fill(code);
  await button(page, /Create my account|Crear mi cuenta/).click();
}

/** Presses Tab until `target` has the focus. */
async function tabTo(page: Page, target: Locator) {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < 80; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press("Tab");
  }
  throw new Error(`Tab never reached ${target}`);
}

export async function pressWithKeys(page: Page, target: Locator, key = "Enter") {
  await tabTo(page, target);
  await page.keyboard.press(key);
}

export async function typeWithKeys(page: Page, target: Locator, text: string) {
  await tabTo(page, target);
  await page.keyboard.type(text);
}

/** No text on the page is clipped by its box or runs off the side, bar what scrolls sideways by design. */
export async function expectNothingCutOff(page: Page) {
  const cutOff = () =>
    page.evaluate(() =>
      [...document.querySelectorAll<HTMLElement>("[dir=auto]")].flatMap((text) => {
        const box = text.getBoundingClientRect();
        if (box.width <= 1 || text.closest("[aria-hidden=true], .maplibregl-map")) return [];
        let scrollsSideways = false;
        for (let parent = text.parentElement; parent; parent = parent.parentElement)
          scrollsSideways ||= getComputedStyle(parent).overflowX === "auto";
        const clipped =
          text.scrollWidth > text.clientWidth + 1 ||
          (getComputedStyle(text).overflowY === "hidden" && text.scrollHeight > text.clientHeight + 2);
        return clipped || (!scrollsSideways && (box.left < 0 || box.right > innerWidth)) ? [text.textContent] : [];
      }),
    );
  await expect.poll(cutOff).toEqual([]);
}
