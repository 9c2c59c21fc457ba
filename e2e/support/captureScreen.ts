import path from "node:path";
import type { Page } from "@playwright/test";

const STANDARD_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
/** react-native-web ignores the font scale, so text is zoomed instead. Tab labels and tab titles do not scale on the phone. */
const LARGE_TEXT_CSS = `div[dir="auto"], h1, input, textarea { zoom: 1.3; }
	[role="tablist"] div[dir="auto"], h1[style*="font-size: 36px"] { zoom: 1; }`;
const RENDER_DELAY_MS = 400;

const ALL_VARIANTS = "light-en,light-vi,dark-en,dark-vi,amoled-en,amoled-vi,light-vi-small";

async function applySettings(page: Page, settings: object) {
	await page.evaluate((changes) => void window.previewApi.instance.settingsStore.setState(changes), settings);
	await page.waitForTimeout(RENDER_DELAY_MS);
}

/**
 * Under `npm run screenshots`, saves the current screen as `<name>-<theme>-<language>.png` for each variant.
 * name is `<screen>-<state>`. The "small" variant is 320 dp wide with 130% text. Other test runs skip this.
 */
export async function captureScreen(page: Page, name: string) {
	const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
	if (!outputDirectory) return;
	const originalSettings = await page.evaluate(() => window.previewApi.instance.settingsStore.getState());
	for (const variant of (process.env.SCREENSHOT_VARIANTS ?? ALL_VARIANTS).split(",")) {
		const [theme, uiLang, size] = variant.split("-");
		const largeTextStyle = size === "small" ? await page.addStyleTag({ content: LARGE_TEXT_CSS }) : null;
		await page.setViewportSize(size === "small" ? SMALL_VIEWPORT : STANDARD_VIEWPORT);
		await applySettings(page, { theme, uiLang });
		await page.screenshot({ path: path.join(outputDirectory, `${name}-${variant}.png`) });
		await largeTextStyle?.evaluate((element) => element.remove());
	}
	await page.setViewportSize(STANDARD_VIEWPORT);
	await applySettings(page, originalSettings);
}
