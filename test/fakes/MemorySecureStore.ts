import type { SecureStore } from "@/platform/security";
import type { MemoryFileStorage } from "./MemoryFileStorage";

/** Shares a disk with files, so a fault that is injected there also interrupts these changes. */
export class MemorySecureStore implements SecureStore {
	readonly items = new Map<string, string>();

	constructor(private readonly files: MemoryFileStorage) {}

	async readItem(itemKey: string): Promise<string | null> {
		return this.items.get(itemKey) ?? null;
	}

	async writeItem(itemKey: string, value: string): Promise<void> {
		const fault = await this.files.beginChange();
		if (fault) throw new Error(`Injected ${fault} while writing itemKey ${itemKey}`);
		this.items.set(itemKey, value);
	}

	async deleteItem(itemKey: string): Promise<void> {
		const fault = await this.files.beginChange();
		if (fault === "crash") throw new Error(`Injected crash while deleting itemKey ${itemKey}`);
		this.items.delete(itemKey);
	}
}
