import FileUp from "lucide-react-native/icons/file-up";
import Files from "lucide-react-native/icons/files";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FileImportSheet } from "@/components/import/FileImportSheet";
import { useFileImport } from "@/components/import/useFileImport";
import { useAppNavigation } from "@/components/navigation/routes";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { ScreenHeading } from "@/components/ui/ScreenHeading";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TopBar } from "@/components/ui/TopBar";
import type { DocumentRecord } from "@/domain/document";
import { sortDocuments } from "@/domain/search/sortDocuments";
import { useDocumentStore } from "@/stores/documentHooks";
import { DocumentPickerList } from "./DocumentPickerList";

type DocumentPickerProps = {
	title: string;
	description?: string;
	/** Allows several documents. Without it, one press chooses a document. */
	multiple?: { minCount: number; initialIds: readonly string[] };
	/** Limits the listed documents. An imported file is always accepted. */
	isEligible?: (document: DocumentRecord) => boolean;
	/** documentIds is in selection order and never empty. */
	onPick: (documentIds: string[]) => void;
	/** Replaces the back button's default action. */
	onCancel?: () => void;
};

/** A whole screen on which the user chooses documents from the Library or imports a file. */
export function DocumentPicker({
	title,
	description,
	multiple,
	isEligible,
	onPick,
	onCancel,
}: DocumentPickerProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const allDocuments = useDocumentStore((state) => state.documents);
	const documents = sortDocuments(isEligible ? allDocuments.filter(isEligible) : allDocuments, "newest");
	const [selectedIds, setSelectedIds] = useState([...(multiple?.initialIds ?? [])]);

	function addDocuments(documentIds: string[]): void {
		if (multiple) setSelectedIds((currentIds) => [...currentIds, ...documentIds]);
		else onPick(documentIds);
	}

	function toggleDocument(documentId: string): void {
		if (selectedIds.includes(documentId)) setSelectedIds(selectedIds.filter((id) => id !== documentId));
		else addDocuments([documentId]);
	}

	const fileImport = useFileImport({
		acceptsPhotos: false,
		allowsMultiple: multiple !== undefined,
		onImported: (importedDocuments) => addDocuments(importedDocuments.map(({ id }) => id)),
	});
	const importButtonProps = { icon: FileUp, label: t("tools.picker.importFile"), onPress: fileImport.pickFiles };
	return (
		<Screen>
			<TopBar center={t(multiple ? "tools.picker.chooseSeveral" : "tools.picker.chooseOne")} onNavigate={onCancel} />
			{documents.length === 0 ? (
				<StatusMessage
					illustration={<IconBadge icon={Files} tone="primary" size="display" />}
					title={title}
					description={t(allDocuments.length === 0 ? "tools.picker.emptyDescription" : "tools.picker.noneEligible")}
				>
					<ActionButton {...importButtonProps} />
					{allDocuments.length === 0 && (
						<ActionButton
							variant="outlined"
							icon={ScanLine}
							label={t("tools.picker.scan")}
							onPress={() => navigation.popTo("Tabs", { screen: "Scan" })}
						/>
					)}
				</StatusMessage>
			) : (
				<>
					<DocumentPickerList
						documents={documents}
						selectedIds={multiple && selectedIds}
						onPress={toggleDocument}
						heading={<ScreenHeading title={title} description={description} />}
					/>
					<ScreenFooter>
						<ActionButton variant="outlined" {...importButtonProps} />
						{multiple && (
							<ActionButton
								label={
									selectedIds.length < multiple.minCount
										? t("tools.picker.chooseAtLeast", { minCount: multiple.minCount })
										: t("tools.picker.continueWith", { count: selectedIds.length })
								}
								isDisabled={selectedIds.length < multiple.minCount}
								onPress={() => onPick(selectedIds)}
							/>
						)}
					</ScreenFooter>
				</>
			)}
			<FileImportSheet fileImport={fileImport} />
		</Screen>
	);
}
