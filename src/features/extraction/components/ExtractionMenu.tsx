import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Merge from "lucide-react-native/icons/merge";
import Shapes from "lucide-react-native/icons/shapes";
import Split from "lucide-react-native/icons/split";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { MenuRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { OptionSheet } from "@/components/ui/OptionSheet";
import type { DocumentRecord } from "@/domain/document";
import { type ExtractionType, extractionTypeSchema } from "@/domain/extraction/Extraction";
import { findPreviousInvoiceScan } from "@/services/extraction/regroupInvoices";
import { useDocumentStore } from "@/stores/documentHooks";
import { useIsInVault } from "@/stores/vaultHooks";
import type { Batch } from "../hooks/useBatch";

type ExtractionMenuProps = {
	title: string;
	document: DocumentRecord;
	type: ExtractionType;
	batch: Batch;
	/** Closes the menu and runs an action that replaces the form, once unsaved changes may be discarded. */
	leaveForm: (action: () => void) => void;
	onChangeType: (type: ExtractionType) => void;
	onSplit: () => void;
	onExportExcel: () => void;
	onClose: () => void;
};

export function ExtractionMenu({
	title,
	document,
	type,
	batch,
	leaveForm,
	onChangeType,
	onSplit,
	onExportExcel,
	onClose,
}: ExtractionMenuProps): ReactNode {
	const { t } = useTranslation();
	const [step, setStep] = useState<"menu" | "type" | "join">("menu");
	const isInVault = useIsInVault();
	const canRegroup = type === "invoice" && !isInVault;
	const previousScan = useDocumentStore(({ documents }) => findPreviousInvoiceScan(documents, document));

	if (step === "type") {
		return (
			<OptionSheet
				title={t("extraction.changeType")}
				options={extractionTypeSchema.options.map((value) => ({ value, label: t(`extraction.types.${value}`) }))}
				value={type}
				onChange={(newType) => newType !== type && leaveForm(() => onChangeType(newType))}
				onClose={onClose}
			/>
		);
	}
	if (step === "join" && previousScan) {
		return (
			<ConfirmSheet
				title={t("extraction.join")}
				description={t("extraction.joinDescription", { title: previousScan.title })}
				confirmLabel={t("extraction.joinConfirm")}
				onConfirm={() => leaveForm(() => batch.joinInto(previousScan.id))}
				onClose={onClose}
			/>
		);
	}
	return (
		<ModalSheet title={title} onClose={onClose}>
			<RowCard>
				<MenuRow icon={Shapes} label={t("extraction.changeType")} hasChevron onPress={() => setStep("type")} />
				{canRegroup && previousScan && (
					<MenuRow icon={Merge} label={t("extraction.join")} onPress={() => setStep("join")} />
				)}
				{canRegroup && document.pageCount > 1 && (
					<MenuRow icon={Split} label={t("extraction.split")} onPress={onSplit} />
				)}
				{!isInVault && (
					<MenuRow icon={FileSpreadsheet} label={t("extractedData.exportExcel")} onPress={onExportExcel} />
				)}
			</RowCard>
			{batch.documentIds.length > 1 && (
				<RowCard>
					{batch.index > 0 && (
						<MenuRow
							icon={ArrowLeft}
							label={t("extraction.previous")}
							onPress={() => leaveForm(() => batch.openIndex(batch.index - 1))}
						/>
					)}
					{batch.hasNext && (
						<MenuRow
							icon={ArrowRight}
							label={t("extraction.skip")}
							onPress={() => leaveForm(() => batch.openIndex(batch.index + 1))}
						/>
					)}
				</RowCard>
			)}
		</ModalSheet>
	);
}
