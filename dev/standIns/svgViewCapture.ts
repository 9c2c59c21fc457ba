import type { ViewCapture } from "@/platform/ViewCapture";

/** Rasterizes the view's SVG element, which is all that the app captures. */
export const svgViewCapture: ViewCapture = {
	capturePng: async ({ current: view }) => {
		const svg = view instanceof HTMLElement ? view.querySelector("svg") : null;
		if (!svg) throw new Error("viewRef must refer to a mounted view that contains an SVG element");
		const image = new Image();
		image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
		await image.decode();
		const canvas = new OffscreenCanvas(svg.clientWidth, svg.clientHeight);
		canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
		return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
	},
};
