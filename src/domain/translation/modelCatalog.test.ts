import { getMozillaDownloadSizes } from "./modelCatalog";

test("a language's download size covers both of its directions", () => {
	expect(getMozillaDownloadSizes()).toMatchObject({ vi: 42_069_825, en: 1000 });
});
