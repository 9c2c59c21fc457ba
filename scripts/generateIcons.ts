import path from "node:path";
import { chromium } from "@playwright/test";
import { THEME_COLORS } from "@/theme/colors";
import { LOGO_GEOMETRY } from "@/theme/logoGeometry";
import { getLaunchOptions } from "./chromium";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../assets/images");
const SIDE_PIXELS = 1024;
/** Keeps the brackets inside the circle that every Android mask shows, which spans 66 of the layer's 108 dp. */
const ADAPTIVE_LOGO_SCALE = 0.44;
/** Android crops the splash icon to a circle. */
const SPLASH_LOGO_SCALE = 0.6;

/** logoScale is the logo's side divided by the image's side. Without backgroundColor the image is transparent. */
type IconStyle = { logoScale: number; bracketColor: string; pageColor: string; backgroundColor?: string };

const { light, dark } = THEME_COLORS;
const LAUNCHER_COLORS = { bracketColor: light.onPrimary, pageColor: light.onPrimary };

const ICON_STYLES: Record<string, IconStyle> = {
	"icon.png": { ...LAUNCHER_COLORS, logoScale: 0.72, backgroundColor: light.primary },
	"adaptive-icon.png": { ...LAUNCHER_COLORS, logoScale: ADAPTIVE_LOGO_SCALE },
	"adaptive-icon-monochrome.png": { logoScale: ADAPTIVE_LOGO_SCALE, bracketColor: "black", pageColor: "black" },
	"splash-icon.png": { logoScale: SPLASH_LOGO_SCALE, bracketColor: light.textPrimary, pageColor: light.primary },
	"splash-icon-dark.png": { logoScale: SPLASH_LOGO_SCALE, bracketColor: dark.textPrimary, pageColor: dark.primary },
};

/** The text lines are cut out of the page, because Android reads only the alpha channel of a monochrome icon. */
function createIconHtml({ logoScale, bracketColor, pageColor, backgroundColor = "transparent" }: IconStyle): string {
	const { viewBox, brackets, page, textLines } = LOGO_GEOMETRY;
	return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${backgroundColor}">
		<svg width="${SIDE_PIXELS * logoScale}" viewBox="${viewBox}" fill="none" stroke-linecap="round">
			<mask id="text-lines">
				<rect width="100%" height="100%" fill="white" />
				<path d="${textLines.d}" stroke="black" stroke-width="${textLines.strokeWidth}" />
			</mask>
			<path d="${brackets.d}" stroke="${bracketColor}" stroke-width="${brackets.strokeWidth}" />
			<rect x="${page.x}" y="${page.y}" width="${page.width}" height="${page.height}" rx="${page.rx}"
				fill="${pageColor}" mask="url(#text-lines)" />
		</svg>
	</body>`;
}

async function generateIcons(): Promise<void> {
	await using browser = await chromium.launch(getLaunchOptions());
	const page = await browser.newPage({ viewport: { width: SIDE_PIXELS, height: SIDE_PIXELS } });
	for (const [fileName, style] of Object.entries(ICON_STYLES)) {
		await page.setContent(createIconHtml(style));
		await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: !style.backgroundColor });
	}
}

generateIcons();
