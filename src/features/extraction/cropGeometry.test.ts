import { layOutCrop } from "./cropGeometry";

function getPageRect(region) {
	return layOutCrop(region, 20, { width: 600, height: 800 }, { width: 324, height: 48 }).pageRect;
}

test("a value is enlarged and placed at the window's right margin", () => {
	expect(getPageRect({ x: 500, y: 100, w: 50, h: 10 })).toEqual({ x: -788, y: -186, w: 1200, h: 1600 });
});

test("the window never extends past the page's left edge", () => {
	expect(getPageRect({ x: 20, y: 100, w: 50, h: 10 }).x).toBe(0);
});

test("a value wider than the window is shrunk to fit", () => {
	expect(getPageRect({ x: 0, y: 100, w: 600, h: 10 }).w).toBe(300);
});
