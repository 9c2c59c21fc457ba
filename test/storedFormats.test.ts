import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { createSettingsStore } from "@/stores/settingsStore";
import { createTestPlatform } from "./createTestPlatform";
import { createTestServices } from "./createTestServices";
import { MemoryKeyValueStores } from "./fakes/MemoryKeyValueStores";
import { restoreBytes } from "./testBackups";

const FIXTURES_DIRECTORY = path.join(__dirname, "fixtures");

async function openLibraryFixture() {
	const directory = path.join(FIXTURES_DIRECTORY, "library-v1");
	const platform = await createTestPlatform();
	for (const entry of readdirSync(directory, { recursive: true, withFileTypes: true })) {
		const filePath = path.join(entry.parentPath, entry.name);
		if (entry.isFile()) await platform.files.writeBytes(path.relative(directory, filePath), readFileSync(filePath));
	}
	return createTestServices(platform);
}

test("a version 1 document opens with its pages", async () => {
	const { documents } = await openLibraryFixture();
	const [document] = documents.store.getState().documents;
	expect(document).toMatchObject({ title: "Bản quét", pageCount: 1, isPinned: true });
	expect(await documents.readPages(document.id)).toMatchObject([{ ocrText: "Hóa đơn giá trị gia tăng" }]);
});

test("version 1 categories open", async () => {
	const { categories } = await openLibraryFixture();
	expect(categories.store.getState()).toMatchObject([{ name: "Thuế", color: "green" }]);
});

test("version 1 settings open", () => {
	const stores = new MemoryKeyValueStores();
	stores
		.openStore("settings")
		.setString("settings", readFileSync(path.join(FIXTURES_DIRECTORY, "settings-v1.json"), "utf8"));
	expect(createSettingsStore(stores).getState()).toMatchObject({
		uiLang: "vi",
		theme: "amoled",
		dynamicColor: true,
		defaultMode: "invoice",
		autoCapture: true,
		sortOrder: "title",
	});
});

test("a version 1 backup is restored", async () => {
	const bytes = readFileSync(path.join(FIXTURES_DIRECTORY, "backup-v1.zip"));
	const result = await restoreBytes(await createTestServices(), bytes);
	expect(result).toEqual({ documentCount: 2, categoryCount: 1, signatureCount: 1, existingCount: 0, repairedCount: 0 });
});
