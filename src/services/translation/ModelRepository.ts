import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/domain/AppError";
import { LANGUAGES, type Language, type LanguagePair } from "@/domain/translation/languages";
import { getTotalBytes } from "@/domain/translation/modelManifest";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { deleteCommittedDirectory } from "@/services/storage/metadataFiles";
import { downloadModel } from "./downloadModel";
import { getModelDirectory, MODELS_DIRECTORY, readCommittedFiles } from "./modelFiles";

/** One language: both of its directions and its sentence-splitting list. English has only the list. */
export type TranslationModel = {
	state: "absent" | "downloading" | "ready" | "failed";
	/** From 0 to 1 while downloading. */
	progress: number;
	/** Known once the host has listed the files. */
	sizeBytes?: number;
	/** The cause of the failed state. */
	error?: unknown;
};

export type TranslationModels = Record<Language, TranslationModel>;

const ABSENT_MODEL: TranslationModel = { state: "absent", progress: 0 };

/** Downloads run outside the job runner, so a slow connection never delays saving a scan. */
export class ModelRepository {
	readonly store: StoreApi<TranslationModels> = createStore(
		() => Object.fromEntries(LANGUAGES.map((language) => [language, ABSENT_MODEL])) as TranslationModels,
	);
	private readonly downloadControllers = new Map<Language, AbortController>();

	constructor(
		private readonly platform: DevicePlatform,
		private readonly assertEngineSupported: (signal: AbortSignal) => Promise<void>,
	) {}

	/** Finds the committed models and deletes the files of interrupted downloads. */
	async loadModels(): Promise<void> {
		const { files } = this.platform;
		const directoryNames = (await files.listDirectory(MODELS_DIRECTORY)).map((entry) => entry.name);
		for (const language of LANGUAGES.filter((name) => directoryNames.includes(name))) {
			const modelFiles = await readCommittedFiles(files, language);
			if (modelFiles) this.setModel(language, { state: "ready", progress: 1, sizeBytes: getTotalBytes(modelFiles) });
			else await files.deletePath(getModelDirectory(language));
		}
	}

	assertReady({ from, to }: LanguagePair): void {
		for (const language of [from, to]) {
			const { state } = this.store.getState()[language];
			if (state !== "ready") throw new AppError("modelMissing", `The model of language ${language} has state ${state}`);
		}
	}

	/** Fetches those of languages that are missing, and English, which pairs with all. Reports failures through store. */
	async downloadModels(languages: readonly Language[]): Promise<void> {
		const missingLanguages = [...new Set<Language>([...languages, "en"])].filter((language) =>
			["absent", "failed"].includes(this.store.getState()[language].state),
		);
		await Promise.all(missingLanguages.map((language) => this.trackDownload(language)));
	}

	cancelDownloads(languages: readonly Language[]): void {
		for (const language of languages) this.downloadControllers.get(language)?.abort();
	}

	async deleteModel(language: Language): Promise<void> {
		await deleteCommittedDirectory(this.platform.files, getModelDirectory(language));
		this.setModel(language, ABSENT_MODEL);
	}

	private async trackDownload(language: Language): Promise<void> {
		const controller = new AbortController();
		const { signal } = controller;
		this.downloadControllers.set(language, controller);
		this.setModel(language, { state: "downloading", progress: 0 });
		try {
			await this.assertEngineSupported(signal);
			const sizeBytes = await downloadModel(this.platform, language, {
				signal,
				reportProgress: (receivedBytes, totalBytes) => this.setProgress(language, receivedBytes, totalBytes),
			});
			this.setModel(language, { state: "ready", progress: 1, sizeBytes });
		} catch (error) {
			this.setModel(language, signal.aborted ? ABSENT_MODEL : { state: "failed", progress: 0, error });
		} finally {
			this.downloadControllers.delete(language);
		}
	}

	/** Publishes whole percentages only. */
	private setProgress(language: Language, receivedBytes: number, sizeBytes: number): void {
		const model = this.store.getState()[language];
		const progress = Math.min(Math.floor((100 * receivedBytes) / sizeBytes) / 100, 1);
		if (progress !== model.progress) this.setModel(language, { ...model, progress, sizeBytes });
	}

	private setModel(language: Language, model: TranslationModel): void {
		this.store.setState({ [language]: model });
	}
}
