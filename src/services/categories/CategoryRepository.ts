import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/domain/AppError";
import { categorySchema, type DocumentCategory, findCategoryByName } from "@/domain/DocumentCategory";
import { createSerialQueue, type SerialQueue } from "@/lib/createSerialQueue";
import type { FileStorage } from "@/platform/FileStorage";
import { commitMetadata, getMetadataPath, listRevisions } from "@/services/storage/metadataFiles";
import { readJsonFile } from "@/services/storage/readJsonFile";

const CATEGORIES_DIRECTORY = "categories";
const FORMAT_VERSION = 1;

const metadataFileSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), categories: z.array(categorySchema) });

type Categories = readonly DocumentCategory[];

/** Stores all categories, in order of creation, in one metadata file. */
export class CategoryRepository {
	readonly store: StoreApi<Categories> = createStore<Categories>(() => []);
	private readonly enqueueTask: SerialQueue = createSerialQueue();

	constructor(private readonly files: FileStorage) {}

	loadCategories(): Promise<void> {
		return this.enqueueTask(async () => this.store.setState((await this.readMetadata()).categories, true));
	}

	/** Adds category, or replaces the one with its ID. */
	saveCategory(category: DocumentCategory): Promise<void> {
		return this.commitChange((categories) => {
			const otherCategories = categories.filter(({ id }) => id !== category.id);
			if (findCategoryByName(otherCategories, category.name)) {
				throw new AppError("categoryNameTaken", `Another category has the name of categoryId ${category.id}`);
			}
			if (otherCategories.length === categories.length) return [...categories, category];
			return categories.map((current) => (current.id === category.id ? category : current));
		});
	}

	/** Changes no document: a categoryId that names no category counts as none. */
	deleteCategory(categoryId: string): Promise<void> {
		return this.commitChange((categories) => categories.filter(({ id }) => id !== categoryId));
	}

	private async readMetadata(): Promise<{ revision: number; categories: Categories }> {
		const [revision] = await listRevisions(this.files, CATEGORIES_DIRECTORY);
		if (revision === undefined) return { revision: 0, categories: [] };
		const path = getMetadataPath(CATEGORIES_DIRECTORY, revision);
		return { revision, categories: (await readJsonFile(this.files, path, metadataFileSchema)).categories };
	}

	/** Starts from the file, not from store, so that a file which failed to load is never overwritten. */
	private commitChange(applyChange: (categories: Categories) => Categories): Promise<void> {
		return this.enqueueTask(async () => {
			const { revision, categories } = await this.readMetadata();
			const metadata = metadataFileSchema.parse({ formatVersion: FORMAT_VERSION, categories: applyChange(categories) });
			await commitMetadata(this.files, CATEGORIES_DIRECTORY, revision + 1, metadata);
			this.store.setState(metadata.categories, true);
		});
	}
}
