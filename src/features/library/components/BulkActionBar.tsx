import Combine from "lucide-react-native/icons/combine";
import FolderInput from "lucide-react-native/icons/folder-input";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useArchiveSharing } from "@/components/documents/useArchiveSharing";
import { useShowError } from "@/components/errors/useShowError";
import { JobSheet } from "@/components/jobs/JobSheet";
import { useAppNavigation } from "@/components/navigation/routes";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useShowToast } from "@/components/ui/ToastProvider";
import { Toolbar, ToolbarButton } from "@/components/ui/Toolbar";
import { MAX_PAGE_COUNT } from "@/domain/limits";
import { sumNumbers } from "@/lib/math";
import { deleteDocuments } from "@/services/documents/deleteDocument";
import { shareDocument } from "@/services/documents/shareDocument";
import { useServices } from "@/stores/ServicesContext";
import { FADE_OUT, SLIDE_UP } from "@/theme/animations";
import { SPACING } from "@/theme/metrics";
import type { Selection } from "../useSelection";
import { MoveToCategorySheet } from "./MoveToCategorySheet";

/** The height that the bar covers at the bottom of the list, with its margins. */
export const BULK_ACTION_BAR_CLEARANCE = 92;
/** A filter can hide selected documents, so the delete confirmation names the first few. */
const MAX_LISTED_TITLE_COUNT = 5;

export function BulkActionBar({ selection: { documents, endSelection } }: { selection: Selection }): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const navigation = useAppNavigation();
	const showError = useShowError();
	const showToast = useShowToast();
	const { archiveJob, shareArchive } = useArchiveSharing("archiveSelection");
	const [openSheet, setOpenSheet] = useState<"move" | "delete" | null>(null);
	const documentIds = documents.map(({ id }) => id);
	const count = documents.length;

	function shareSelection(): void {
		if (count === 1) shareDocument(services, documentIds[0]).catch(showError);
		else shareArchive(documents, t("library.documentCount", { count }));
	}

	function mergeSelection(): void {
		const pageCount = sumNumbers(documents.map((document) => document.pageCount));
		if (pageCount > MAX_PAGE_COUNT) {
			showToast(t("errors.tooManyPages", { pageCount, maxPageCount: MAX_PAGE_COUNT }), "error");
			return;
		}
		endSelection();
		navigation.navigate("Tool", { toolId: "merge", selectedIds: documentIds });
	}

	function deleteSelection(): void {
		endSelection();
		deleteDocuments(services, documentIds).then(() => showToast(t("library.selection.deleted", { count })), showError);
	}

	function describeDeletion(): string {
		const lines = documents.slice(0, MAX_LISTED_TITLE_COUNT).map(({ title }) => `• ${title}`);
		if (count > lines.length) lines.push(t("library.selection.otherCount", { count: count - lines.length }));
		return [t("library.selection.deleteDescription"), ...lines].join("\n");
	}

	return (
		<>
			<Animated.View entering={SLIDE_UP} exiting={FADE_OUT} style={styles.bar}>
				<Toolbar>
					<ToolbarButton icon={Share} label={t("common.share")} isDisabled={count === 0} onPress={shareSelection} />
					<ToolbarButton
						icon={Combine}
						label={t("library.selection.merge")}
						isDisabled={count < 2}
						onPress={mergeSelection}
					/>
					<ToolbarButton
						icon={FolderInput}
						label={t("library.selection.move")}
						isDisabled={count === 0}
						onPress={() => setOpenSheet("move")}
					/>
					<ToolbarButton
						isDestructive
						icon={Trash}
						label={t("common.delete")}
						isDisabled={count === 0}
						onPress={() => setOpenSheet("delete")}
					/>
				</Toolbar>
			</Animated.View>
			<JobSheet job={archiveJob} title={t("library.selection.archiving")} />
			{openSheet === "move" && (
				<MoveToCategorySheet documents={documents} onMoved={endSelection} onClose={() => setOpenSheet(null)} />
			)}
			{openSheet === "delete" && (
				<ConfirmSheet
					isDestructive
					title={t("library.selection.deleteTitle", { count })}
					description={describeDeletion()}
					confirmLabel={t("common.delete")}
					onConfirm={deleteSelection}
					onClose={() => setOpenSheet(null)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	bar: { position: "absolute", left: SPACING.lg, right: SPACING.lg, bottom: SPACING.md },
});
