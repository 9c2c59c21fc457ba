import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useBufferPhoto } from "@/components/vault/useBufferPhoto";
import { usePickScanPhotos } from "@/components/vault/usePickScanPhotos";
import type { Capture, CaptureMode } from "@/domain/document";
import { countPages } from "@/domain/scan/captures";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import { formatDate } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { createSerialQueue } from "@/lib/createSerialQueue";
import type { ExternalFile } from "@/platform/FilePicker";
import { addPhoto } from "@/services/scan/addPhoto";
import { changeDraftMode } from "@/services/scan/changeDraftMode";
import type { PhotoTarget } from "@/services/vault/PhotoBuffer";
import { useDraft } from "@/stores/draftHooks";
import { useServices } from "@/stores/ServicesContext";
import { useSetting } from "@/stores/settingsStore";

/** What the next photo shows after the front of a card. */
export type CardChoice = "backSide" | "nextCard";

export type CaptureSession = {
	mode: CaptureMode;
	/** Includes an estimate for the photos that are still being processed. */
	pageCount: number;
	lastCapture: Capture | undefined;
	isRetake: boolean;
	isProcessing: boolean;
	/** True while the session waits for the queue before it calls onDone. */
	isFinishing: boolean;
	/** True when the last photo shows the front of a card. */
	offersCardChoice: boolean;
	cardChoice: CardChoice | null;
	setCardChoice: (choice: CardChoice) => void;
	pickPhotos: () => Promise<ExternalFile[]>;
	/** Reserves the photo's position at once, and processes it after the earlier photos. */
	queuePhoto: (sourceUri: string | Promise<string>, isBackSide: boolean) => Promise<unknown>;
	/** Keeps the captured pages and saves them in mode. */
	convertDraft: (mode: CaptureMode) => Promise<void>;
	/** Leaves the current draft unfinished. The next photo creates another. */
	startNewDraft: (mode: CaptureMode) => void;
	finishSession: () => void;
};

type SessionOptions = { initialDraftId?: string; replacedCaptureId?: string; onDone: (draftId: string) => void };

/** Feeds photos into a draft through one queue, so that their order holds and the shutter never waits. */
export function useCaptureSession({ initialDraftId, replacedCaptureId, onDone }: SessionOptions): CaptureSession {
	const { t } = useTranslation();
	const language = useUiLanguage();
	const services = useServices();
	const bufferPhoto = useBufferPhoto();
	const pickScanPhotos = usePickScanPhotos();
	const [enqueueTask] = useState(createSerialQueue);
	const [draftId, setDraftId] = useState(initialDraftId);
	// Queued tasks outlive the render that created them, so they read the ID from here.
	const draftIdRef = useRef(initialDraftId);
	const draft = useDraft(draftId);

	const [defaultMode] = useSetting("defaultMode");
	const [selectedMode, setSelectedMode] = useState<CaptureMode | null>(null);
	const [queue, setQueue] = useState({ photoCount: 0, expectedPageCount: 0, endsWithBackSide: false });
	const [isFinishing, setIsFinishing] = useState(false);
	const [cardChoice, setCardChoice] = useState<CardChoice | null>(null);

	const mode = draft?.mode ?? selectedMode ?? defaultMode;
	const lastCapture = draft?.captures.at(-1);
	const isRetake = replacedCaptureId !== undefined;
	const isProcessing = queue.photoCount > 0;
	const pageCount = isProcessing ? queue.expectedPageCount : countPages(draft?.captures ?? [], mode);
	const endsWithBackSide = isProcessing ? queue.endsWithBackSide : lastCapture?.isBackSide;
	const offersCardChoice = mode === "card" && !isRetake && endsWithBackSide === false;

	function selectDraft(newDraftId: string | undefined): void {
		draftIdRef.current = newDraftId;
		setDraftId(newDraftId);
	}

	function findCurrentDraft(): ScanDraft | undefined {
		return draftIdRef.current ? services.drafts.findDraft(draftIdRef.current) : undefined;
	}

	function createTitle(titleMode: CaptureMode, date: Date): string {
		const modeLabel = t(`common.scanModes.${titleMode}`);
		return `${modeLabel} ${formatDate(date, "dateTime", language)}`;
	}

	function describeNewDraft(): Pick<ScanDraft, "mode" | "title"> {
		return { mode, title: createTitle(mode, new Date()) };
	}

	function getPhotoTarget(isBackSide: boolean): PhotoTarget {
		return { ...describeNewDraft(), draftId: draftIdRef.current, options: { replacedCaptureId, isBackSide } };
	}

	async function storePhoto(sourceUri: string, isBackSide: boolean): Promise<void> {
		const { id } = findCurrentDraft() ?? (await services.drafts.createDraft(describeNewDraft()));
		selectDraft(id);
		await addPhoto(services, id, sourceUri, { replacedCaptureId, isBackSide });
	}

	function queuePhoto(sourceUri: string | Promise<string>, isBackSide: boolean): Promise<unknown> {
		const storedPageCount = countPages(findCurrentDraft()?.captures ?? [], mode);
		const pagesPerPhoto = mode === "book" ? 2 : 1;
		setCardChoice(null);
		setQueue(({ photoCount, expectedPageCount }) => ({
			photoCount: photoCount + 1,
			expectedPageCount: (photoCount > 0 ? expectedPageCount : storedPageCount) + (isBackSide ? 0 : pagesPerPhoto),
			endsWithBackSide: isBackSide,
		}));
		const runWithPhoto = bufferPhoto(sourceUri, () => getPhotoTarget(isBackSide));
		const storing = enqueueTask(() => runWithPhoto((photoUri) => storePhoto(photoUri, isBackSide)));
		// Including sourceUri reports a camera failure without waiting for the earlier photos.
		return Promise.all([sourceUri, storing]).finally(() =>
			setQueue((current) => ({ ...current, photoCount: current.photoCount - 1 })),
		);
	}

	async function convertDraft(newMode: CaptureMode): Promise<void> {
		setSelectedMode(newMode);
		const currentDraft = findCurrentDraft();
		if (!currentDraft) return;
		const createdAt = new Date(currentDraft.createdAt);
		const hasDefaultTitle = currentDraft.title === createTitle(currentDraft.mode, createdAt);
		const title = hasDefaultTitle ? createTitle(newMode, createdAt) : currentDraft.title;
		await changeDraftMode(services, currentDraft.id, { mode: newMode, title });
	}

	function startNewDraft(newMode: CaptureMode): void {
		enqueueTask(async () => {
			setSelectedMode(newMode);
			selectDraft(undefined);
		});
	}

	function finishSession(): void {
		if (isFinishing) return;
		setIsFinishing(true);
		enqueueTask(async () => {
			setIsFinishing(false);
			const currentDraft = findCurrentDraft();
			if (currentDraft && currentDraft.captures.length > 0) onDone(currentDraft.id);
		});
	}

	return {
		mode,
		pageCount,
		lastCapture,
		isRetake,
		isProcessing,
		isFinishing,
		offersCardChoice,
		cardChoice: offersCardChoice ? cardChoice : null,
		setCardChoice,
		pickPhotos: () => pickScanPhotos(() => getPhotoTarget(offersCardChoice && cardChoice === "backSide")),
		queuePhoto,
		convertDraft: (newMode) => enqueueTask(() => convertDraft(newMode)),
		startNewDraft,
		finishSession,
	};
}
