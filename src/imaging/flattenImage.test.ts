import { loadSkia } from "@test/loadSkia";
import { flattenImage } from "./flattenImage";
import { decodeImage, readRgbaImage, renderImage } from "./skiaImages";

test("a transparent pixel becomes white", async () => {
	const skia = await loadSkia();
	const pngBytes = renderImage(skia, { width: 1, height: 1 }, (canvas) =>
		canvas.clear(skia.Color("transparent")),
	).encodeToBytes();
	const { pixels } = readRgbaImage(decodeImage(skia, flattenImage(skia, pngBytes, 90)));
	expect([...pixels]).toEqual([255, 255, 255, 255]);
});
