import { addTestDocument } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { getRouteHighlights } from "./getRouteHighlights";

const WORD_BOX = { x: 40, y: 40, w: 24, h: 12 };

test.each([{ highlightRects: [WORD_BOX] }, { highlightQuery: "dieu" }])(
	"%j marks only the requested page",
	async (highlightParams) => {
		const services = await createTestServices();
		const document = await addTestDocument(services, { pageTexts: ["Điều 1", "Điều 2"] });
		const pages = await services.documents.readPages(document.id);
		const params = { documentId: document.id, pageIndex: 1, ...highlightParams };
		const { getPageHighlights } = getRouteHighlights({ document, pages }, params);
		expect(pages.map((page) => getPageHighlights(page)?.rects)).toEqual([undefined, [WORD_BOX]]);
	},
);
