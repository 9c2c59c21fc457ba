import { layOutPhoto } from "./layOutPhoto";

test("a wide photo is centred on a landscape page", () => {
	const { pageSize, rect } = layOutPhoto({ width: 2000, height: 1000 }, "letter");
	expect([pageSize.width, pageSize.height].map(Math.round)).toEqual([792, 612]);
	expect([rect.y, rect.w, rect.h].map(Math.round)).toEqual([108, 792, 396]);
});

test("the photo format gives the page the photo's proportions", () => {
	const { pageSize } = layOutPhoto({ width: 1000, height: 1000 }, "photo");
	expect([pageSize.width, pageSize.height].map(Math.round)).toEqual([595, 595]);
});
