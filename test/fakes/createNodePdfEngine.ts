import { readFileSync } from "node:fs";
import { AlphaType, ColorType, ImageFormat } from "@shopify/react-native-skia/lib/commonjs/skia/types";
import { encodeJpegImage, runAndDispose } from "@/imaging/skiaImages";
import { createPdfEngine } from "@/sandbox/pdf/createPdfEngine";
import { loadSkia } from "../loadSkia";

/** Returns the sandbox's PDF engine, with Skia in place of the WebView's canvas encoder. */
export async function createNodePdfEngine() {
	// PDFium's Node loader uses a dynamic import, which Jest's module loader rejects.
	const requireWithNode = process.getBuiltinModule("node:module").createRequire(__filename);
	const wasmBinary = readFileSync(requireWithNode.resolve("@embedpdf/pdfium/pdfium.wasm"));
	const fontBytes = readFileSync(requireWithNode.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"));
	const [api, skia] = await Promise.all([requireWithNode("@embedpdf/pdfium").init({ wasmBinary }), loadSkia()]);
	return createPdfEngine(api, fontBytes, ({ width, height, pixels }, encoding) => {
		const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
		const image = skia.Image.MakeImage(imageInfo, skia.Data.fromBytes(pixels), pixels.length / height);
		if (!image) throw new Error(`Cannot create an image of width ${width} and height ${height}`);
		return runAndDispose(image, () =>
			encoding.format === "jpeg"
				? encodeJpegImage(image, encoding.quality * 100)
				: image.encodeToBytes(ImageFormat.PNG),
		);
	});
}
