import type { RenderOptions } from "@/domain/sandbox/pdfMethods";

export type PageResolution = "thumbnail" | "full";

export const PAGE_RENDER_OPTIONS: Record<PageResolution, RenderOptions> = {
	thumbnail: { format: "jpeg", quality: 0.75, maxSidePixels: 480 },
	// About 190 dpi for A4.
	full: { format: "jpeg", quality: 0.85, maxSidePixels: 2200 },
};
