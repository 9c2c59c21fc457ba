import { Directory } from "expo-file-system";
import { createMMKV } from "react-native-mmkv";
import { createMmkvStores } from "./createMmkvStores";

jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn(() => ({ clearAll: () => {} })) }));

function openStorePath(stores) {
	stores.openStore("index");
	return createMMKV.mock.lastCall[0].path;
}

test("a store is inside the directory that is excluded from backups", () => {
	expect(openStorePath(createMmkvStores())).toMatch(/^\/mock\/document\/data\/stores\/index\/[\w-]+$/);
});

test("the next launch opens a store at the same path", () => {
	const firstPath = openStorePath(createMmkvStores());
	expect(openStorePath(createMmkvStores())).toBe(firstPath);
});

test("deleteStore removes the store's directory", () => {
	const stores = createMmkvStores();
	const directory = new Directory(`file://${openStorePath(stores)}`);
	expect(directory.exists).toBe(true);
	stores.deleteStore("index");
	expect(directory.exists).toBe(false);
});

test("a deleted store reopens at a new path", () => {
	const stores = createMmkvStores();
	const deletedPath = openStorePath(stores);
	stores.deleteStore("index");
	expect(openStorePath(stores)).not.toBe(deletedPath);
});
