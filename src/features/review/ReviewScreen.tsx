import FileX from "lucide-react-native/icons/file-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StackScreenProps, useAppNavigation } from "@/components/navigation/routes";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TopBar } from "@/components/ui/TopBar";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import { createSerialQueue } from "@/lib/createSerialQueue";
import { useDraft } from "@/stores/draftHooks";
import { DarkThemeProvider } from "@/theme/ThemeProvider";
import { CaptureEditor } from "./components/CaptureEditor";
import { CaptureGrid } from "./components/CaptureGrid";
import { SaveFooter } from "./components/SaveFooter";
import { PreviewQueueContext } from "./hooks/useCapturePreview";
import { useEditDraftCleanup } from "./hooks/useEditDraftCleanup";

function DraftReview({ draft, keepsDraft }: { draft: ScanDraft; keepsDraft?: boolean }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const [previewQueue] = useState(createSerialQueue);
	const [isGridOpen, setIsGridOpen] = useState(false);
	const [requestedIndex, setRequestedIndex] = useState(0);
	const captureIndex = Math.min(requestedIndex, draft.captures.length - 1);
	useEditDraftCleanup(draft.id);

	function openCapture(index: number): void {
		setRequestedIndex(index);
		setIsGridOpen(false);
	}

	function addPages(): void {
		// This index selects the first new page once it exists.
		setRequestedIndex(draft.captures.length);
		navigation.navigate("Capture", { draftId: draft.id });
	}

	return (
		<PreviewQueueContext value={previewQueue}>
			{isGridOpen ? (
				<CaptureGrid draft={draft} onSelect={openCapture} onAdd={addPages} onClose={() => setIsGridOpen(false)} />
			) : (
				<CaptureEditor
					draft={draft}
					captureIndex={captureIndex}
					onSelect={openCapture}
					onAdd={addPages}
					onOpenGrid={() => setIsGridOpen(true)}
				/>
			)}
			{keepsDraft ? (
				<ScreenFooter>
					<ActionButton label={t("common.done")} onPress={navigation.goBack} />
				</ScreenFooter>
			) : (
				<SaveFooter draft={draft} />
			)}
		</PreviewQueueContext>
	);
}

function MissingDraftMessage(): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			<TopBar />
			<StatusMessage
				illustration={<IconBadge icon={FileX} tone="primary" size="display" />}
				title={t("review.missingTitle")}
				description={t("errors.draftMissing")}
			/>
		</>
	);
}

export function ReviewScreen({ route }: StackScreenProps<"Review">): ReactNode {
	const storedDraft = useDraft(route.params.draftId);
	// Saving and discarding delete the draft. Its last value stays on screen during the closing transition.
	const [draft, setDraft] = useState(storedDraft);
	if (storedDraft && storedDraft !== draft) setDraft(storedDraft);
	return (
		<DarkThemeProvider>
			<Screen>
				{draft && draft.captures.length > 0 ? (
					<DraftReview draft={draft} keepsDraft={route.params.keepsDraft} />
				) : (
					<MissingDraftMessage />
				)}
			</Screen>
		</DarkThemeProvider>
	);
}
