import { expect, type Page } from "@playwright/test";
import type { Language } from "@waytally/shared";
import axe from "axe-core";
import { readdirSync, readFileSync } from "node:fs";

const LOCALES = new URL("../../../apps/mobile/src/locales/", import.meta.url);
const groups = readdirSync(new URL("en", LOCALES)).flatMap((file) => file.match(/^\w+(?=\.json$)/) ?? []);
/** A key in place of its words, a placeholder left open, or a value that went missing. */
const RAW_TEXT = new RegExp(`\\b(${groups.join("|")})\\.[a-zA-Z][\\w.]*|{{.*?}}|\\b(undefined|NaN)\\b|\\[object`, "g");

/** Everything that is read or spoken on the page. */
function wordsOnPage() {
  const labels = ["aria-label", "placeholder", "alt"].flatMap((name) =>
    [...document.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name)),
  );
  return [document.title, document.body.innerText, ...labels].join("\n");
}

/** The app hides what overflows, so a page that is too wide shows as text beyond its edge. Tables and chips may scroll. */
function beyondTheEdge() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null && (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  const lost = [...document.querySelectorAll<HTMLElement>("#root :is([dir], input, button)")].filter((element) => {
    if (!element.checkVisibility()) return false;
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
  });
  const names = lost.map((element) => element.ariaLabel ?? element.innerText);
  return document.documentElement.scrollWidth > innerWidth ? ["the page", ...names] : names;
}

/** Watches a page for what no screen may do. Call it before the page is opened. */
export async function inspect(page: Page, origin: string, language: Language) {
  const common = JSON.parse(readFileSync(new URL(`${language}/common.json`, LOCALES), "utf8"));
  const deadEnds = [common.notFound.heading, common.crash.title, common.loadFailed, common.gone];
  const heading = page.getByRole("heading", { level: 1 }).first();
  const heard: string[] = [];
  const underWay = new Set<unknown>();

  await page.addInitScript(axe.source);
  page.on("console", (message) => message.type() === "error" && heard.push(`console: ${message.text()}`));
  page.on("pageerror", (error) => heard.push(`thrown: ${error.message}`));
  page.on("response", (reply) => reply.status() >= 400 && heard.push(`refused: ${reply.status()} ${reply.url()}`));
  page.on("requestfinished", (request) => underWay.delete(request));
  page.on("requestfailed", (request) => underWay.delete(request));
  page.on("request", (request) => underWay.add(request));
  const checkHost = (target: { url(): string }) => {
    const { host } = new URL(target.url());
    if (host && host !== new URL(origin).host) heard.push(`another host: ${target.url()}`);
  };
  page.on("request", checkHost).on("websocket", checkHost);

  /** Waits until the screen is drawn, with nothing left to fetch. */
  async function settled() {
    const busy = async () => {
      const placeholders = await page.evaluate(async (label) => {
        await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
        return [...document.querySelectorAll(`[aria-label="${label}"]`)].filter((each) => each.checkVisibility())
          .length;
      }, common.loading);
      return placeholders + underWay.size;
    };
    await heading.waitFor();
    await expect.poll(busy, { intervals: [20, 50, 100], message: `${page.url()} keeps loading` }).toBe(0);
  }

  return {
    settled,

    /** Shows a path over the first screen as the browser's Forward does, which spares starting the app anew. */
    async visit(path: string, look: () => Promise<void>) {
      await settled();
      if (page.url() === origin + path) return look();
      const [home, homeTitle] = await Promise.all([heading.elementHandle(), page.title()]);
      await page.evaluate((to) => {
        history.pushState(null, "", to);
        dispatchEvent(new PopStateEvent("popstate"));
      }, path);
      const atHome = () => heading.evaluate((shown, first) => shown === first, home);
      await expect.poll(atHome, `${path} opens`).toBe(false);
      await look();
      await page.goBack();
      await expect(page, `Back closes ${path}`).toHaveTitle(homeTitle);
    },

    /** What is wrong with the screen as it stands, and what went wrong since the last call. */
    async faults() {
      const [words, cutOff, title] = await Promise.all([
        page.evaluate(wordsOnPage),
        page.evaluate(beyondTheEdge),
        page.title(),
      ]);
      return [
        ...heard.splice(0),
        ...(words.match(RAW_TEXT) ?? []).map((text) => `untranslated: ${text}`),
        ...deadEnds.filter((text) => words.includes(text)).map((text) => `dead end: ${text}`),
        ...cutOff.map((text) => `too wide: ${text}`),
        ...(/^.+ · Waytally$/.test(title) ? [] : [`tab title: ${title}`]),
      ];
    },

    /** Axe's serious and critical findings, under all of its rules or only the one that is named. */
    async barriers(rule?: string) {
      const options: axe.RunOptions = { resultTypes: ["violations"], ...(rule && { runOnly: [rule] }) };
      const violations = await page.evaluate(async (given) => (await window.axe.run(given)).violations, options);
      return violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
    },
  };
}

declare global {
  interface Window {
    axe: typeof axe;
  }
}
