import { type UseQueryResult, useQuery } from "@tanstack/react-query";

/** Written by `npm run licenses`. Most licences share their paragraphs, so each is stored once. */
export type LicenseCatalog = {
	components: { name: string; version?: string; license: string; paragraphIndexes: number[] }[];
	paragraphs: string[];
};

export function useLicenseCatalog(): UseQueryResult<LicenseCatalog> {
	return useQuery({ queryKey: ["licenses"], queryFn: loadCatalog });
}

async function loadCatalog(): Promise<LicenseCatalog> {
	return (await import("./licenses.json")).default;
}
