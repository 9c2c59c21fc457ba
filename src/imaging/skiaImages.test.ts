import { loadSkia } from "@test/loadSkia";
import { decodeImage, downscaleImage, getImageSize, readRgbaImage, renderImage } from "./skiaImages";

async function createRedImage(width: number, height: number) {
	const skia = await loadSkia();
	return renderImage(skia, { width, height }, (canvas) => canvas.clear(skia.Color("#FF0000")));
}

test("pixels are read in RGBA order", async () => {
	expect([...readRgbaImage(await createRedImage(1, 1)).pixels]).toEqual([255, 0, 0, 255]);
});

test("downscaling keeps the aspect ratio", async () => {
	const image = downscaleImage(await loadSkia(), await createRedImage(300, 400), 100);
	expect(getImageSize(image)).toEqual({ width: 75, height: 100 });
});

test("downscaling never enlarges", async () => {
	const image = downscaleImage(await loadSkia(), await createRedImage(30, 40), 100);
	expect(getImageSize(image)).toEqual({ width: 30, height: 40 });
});

test("decoding invalid bytes throws", async () => {
	const skia = await loadSkia();
	expect(() => decodeImage(skia, new Uint8Array(8))).toThrow("not a decodable image");
});
