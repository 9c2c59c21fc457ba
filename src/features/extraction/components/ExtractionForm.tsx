import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Sheet from "lucide-react-native/icons/sheet";
import Shield from "lucide-react-native/icons/shield";
import Split from "lucide-react-native/icons/split";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import {
	UnprotectedOutputSheet,
	useUnprotectedOutputConfirmation,
} from "@/components/documents/UnprotectedOutputSheet";
import { ActionButton } from "@/components/ui/ActionButton";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { RowCard } from "@/components/ui/Card";
import { DiscardChangesSheet } from "@/components/ui/DiscardChangesSheet";
import { MenuRow } from "@/components/ui/MenuRow";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen, ScreenContent, ScreenFooter } from "@/components/ui/Screen";
import { useShowToast } from "@/components/ui/ToastProvider";
import { TopBar } from "@/components/ui/TopBar";
import { Typography } from "@/components/ui/Typography";
import { useMoveToVault } from "@/components/vault/useMoveToVault";
import { createExtractionTitle } from "@/domain/extraction/createExtractionTitle";
import type { Extraction, ExtractionType } from "@/domain/extraction/Extraction";
import type { SpreadsheetFormat } from "@/services/extraction/exportExtractions";
import { useServices } from "@/stores/ServicesContext";
import { useIsInVault } from "@/stores/vaultHooks";
import type { Batch } from "../hooks/useBatch";
import { useDiscardGuard } from "../hooks/useDiscardGuard";
import { useExtractionForm } from "../hooks/useExtractionForm";
import { useHasElapsed } from "../hooks/useHasElapsed";
import { useSpreadsheetExport } from "../hooks/useSpreadsheetExport";
import { ExportConfirmSheet } from "./ExportConfirmSheet";
import { ExtractionHeading } from "./ExtractionHeading";
import { ExtractionMenu } from "./ExtractionMenu";
import { FieldCards } from "./FieldCards";
import { FIELD_CROP_HEIGHT } from "./FieldCrop";
import { SplitSheet } from "./SplitSheet";

/** The second press of a double tap must not mark the next document of a batch as reviewed. */
const DOUBLE_TAP_INTERVAL_MS = 400;

type ExtractionFormProps = LoadedDocument & {
	initialExtraction: Extraction;
	batch: Batch;
	onChangeType: (type: ExtractionType) => void;
};

export function ExtractionForm({
	document,
	pages,
	initialExtraction,
	batch,
	onChangeType,
}: ExtractionFormProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const showToast = useShowToast();
	const { extraction, control, setFocus, isDirty, readIsDirty, isSaving, saveForm } =
		useExtractionForm(initialExtraction);
	const { guardAction, pendingAction, clearPendingAction } = useDiscardGuard(isDirty, readIsDirty);
	const isInVault = useIsInVault();
	const canSave = useHasElapsed(batch.index > 0 ? DOUBLE_TAP_INTERVAL_MS : 0) && !isSaving;
	const moveToVault = useMoveToVault();
	const spreadsheetExport = useSpreadsheetExport();
	// Stored fields are readable without the password of a protected PDF.
	const outputConfirmation = useUnprotectedOutputConfirmation();
	const [openSheet, setOpenSheet] = useState<"menu" | "split" | null>(null);
	const title = createExtractionTitle(extraction.fields) || document.title;

	function leaveForm(action: () => void): void {
		setOpenSheet(null);
		guardAction(action);
	}

	function saveAndContinue(onSaved: () => void | Promise<void>): void {
		setOpenSheet(null);
		outputConfirmation.confirmOutput([document], () => saveForm(onSaved));
	}

	function openNext(): void {
		if (!batch.hasNext) showToast(t("extraction.saved"));
		batch.openNext(extraction.type);
	}

	function openVault(): void {
		if (readIsDirty()) saveAndContinue(() => moveToVault([document.id]));
		else moveToVault([document.id]);
	}

	async function exportBatch(format: SpreadsheetFormat): Promise<void> {
		const extractions = (await services.extractions.listExtractions()).extractions.filter(
			({ type, documentId }) => type === extraction.type && batch.documentIds.includes(documentId),
		);
		spreadsheetExport.requestExport({ extractions, format });
	}

	return (
		<Screen>
			<TopBar
				center={
					<Typography variant="captionStrong" numberOfLines={2} isCentered>
						{title}
					</Typography>
				}
			>
				<RoundButton icon={EllipsisVertical} label={t("common.more")} onPress={() => setOpenSheet("menu")} />
			</TopBar>
			<ScreenContent inputAttachmentHeight={FIELD_CROP_HEIGHT}>
				<ExtractionHeading extraction={extraction} firstPage={pages[0]} batch={batch} />
				{extraction.hasFurtherInvoices && !isInVault && (
					<RowCard>
						<MenuRow
							icon={Split}
							tone="warning"
							label={t("extraction.split")}
							description={t("extraction.severalInvoices")}
							hasChevron
							onPress={() => setOpenSheet("split")}
						/>
					</RowCard>
				)}
				<FieldCards extraction={extraction} pages={pages} control={control} setFocus={setFocus} />
				{extraction.type === "idcard" && !isInVault && (
					<RowCard>
						<MenuRow
							icon={Shield}
							tone="primary"
							label={t("vault.move.vault.action")}
							description={t("vault.move.idCardHint")}
							hasChevron
							onPress={openVault}
						/>
					</RowCard>
				)}
			</ScreenContent>
			<ScreenFooter>
				<ButtonRow>
					{!isInVault && (
						<ActionButton
							variant="outlined"
							icon={Sheet}
							label={t("extractedData.exportCsv")}
							isDisabled={isSaving || spreadsheetExport.isExporting}
							onPress={() => saveAndContinue(() => exportBatch("csv"))}
						/>
					)}
					<ActionButton
						label={t(batch.hasNext ? "extraction.saveAndNext" : "common.save")}
						isDisabled={!canSave}
						onPress={() => saveAndContinue(openNext)}
					/>
				</ButtonRow>
			</ScreenFooter>
			{openSheet === "menu" && (
				<ExtractionMenu
					title={title}
					document={document}
					type={extraction.type}
					batch={batch}
					leaveForm={leaveForm}
					onChangeType={onChangeType}
					onSplit={() => setOpenSheet("split")}
					onExportExcel={() => saveAndContinue(() => exportBatch("xlsx"))}
					onClose={() => setOpenSheet(null)}
				/>
			)}
			{openSheet === "split" && (
				<SplitSheet
					pages={pages}
					onSplit={(startPageIndexes) => leaveForm(() => batch.splitAt(startPageIndexes))}
					onClose={() => setOpenSheet(null)}
				/>
			)}
			{pendingAction && (
				<DiscardChangesSheet
					title={t("extraction.discardTitle")}
					description={t("extraction.discardDescription")}
					onConfirm={pendingAction}
					onClose={clearPendingAction}
				/>
			)}
			<UnprotectedOutputSheet confirmation={outputConfirmation} />
			<ExportConfirmSheet spreadsheetExport={spreadsheetExport} />
		</Screen>
	);
}
