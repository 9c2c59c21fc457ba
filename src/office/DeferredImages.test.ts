import { zipSync } from "fflate";
import { DeferredImages } from "./DeferredImages";

test("each placeholder is replaced by its own image", () => {
	const images = new DeferredImages();
	const [first, second] = [Uint8Array.of(7), Uint8Array.of(8, 9)].map((bytes) => images.createPlaceholder(bytes));
	const parts = images.resolveParts(zipSync({ "word/media/a.jpg": second, "word/media/b.jpg": first }));
	expect([...parts.values()].map((bytes) => [...bytes])).toEqual([[8, 9], [7]]);
});

test("directory entries are not parts", () => {
	const parts = new DeferredImages().resolveParts(
		zipSync({ ppt: { media: {}, "presentation.xml": Uint8Array.of(1) } }),
	);
	expect([...parts.keys()]).toEqual(["ppt/presentation.xml"]);
});
