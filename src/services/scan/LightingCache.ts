import type { PageLighting } from "@/imaging/analyzeLighting";

/** An entry takes about 1 MB. */
const MAX_ENTRY_COUNT = 8;

/** Keeps the lighting of the most recently previewed crops, so that their thumbnails need no photo decoding. */
export class LightingCache {
	private readonly entries = new Map<string, PageLighting>();

	async getLighting(key: string, computeLighting: () => Promise<PageLighting>): Promise<PageLighting> {
		const lighting = this.entries.get(key) ?? (await computeLighting());
		// A Map iterates in insertion order, so reinserting leaves the least recently used key first.
		this.entries.delete(key);
		this.entries.set(key, lighting);
		const [oldestKey] = this.entries.keys();
		if (this.entries.size > MAX_ENTRY_COUNT) this.entries.delete(oldestKey);
		return lighting;
	}
}
