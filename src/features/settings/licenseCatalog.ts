/** Written by `npm run licenses`. Most licences share their paragraphs, so each is stored once. */
export type LicenseCatalog = {
	components: { name: string; version?: string; license: string; paragraphIndexes: number[] }[];
	paragraphs: string[];
};

/** Metro evaluates a module at its first require, so the catalog costs nothing at launch. */
export function loadLicenseCatalog(): LicenseCatalog {
	return require("./licenses.json");
}
