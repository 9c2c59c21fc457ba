import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { RowCard } from "@/components/ui/Card";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { ToggleRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { DocumentRecord } from "@/domain/document";
import { findRelatedDocuments } from "@/domain/vault/findRelatedDocuments";
import { useVault } from "@/stores/vaultHooks";

type MoveToVaultSheetProps = {
	title: string;
	description: string;
	documents: readonly DocumentRecord[];
	/** Receives the IDs of documents and of the related documents that the user left switched on. */
	onConfirm: (documentIds: string[]) => void;
	onClose: () => void;
};

export function MoveToVaultSheet({ documents, onConfirm, ...sheetProps }: MoveToVaultSheetProps): ReactNode {
	const { t } = useTranslation();
	const libraryDocuments = useStore(useVault().library.documents.store, (state) => state.documents);
	const [excludedIds, setExcludedIds] = useState<string[]>([]);
	const documentIds = documents.map(({ id }) => id);
	const relatedDocuments = findRelatedDocuments(libraryDocuments, documentIds);
	const movedIds = [...documentIds, ...relatedDocuments.map(({ id }) => id).filter((id) => !excludedIds.includes(id))];

	function setIncluded(documentId: string, isIncluded: boolean): void {
		setExcludedIds(isIncluded ? excludedIds.filter((id) => id !== documentId) : [...excludedIds, documentId]);
	}

	return (
		<ModalSheet {...sheetProps}>
			{relatedDocuments.length > 0 && (
				<LabeledSection label={t("vault.move.related")}>
					<RowCard>
						{relatedDocuments.map(({ id, title, sourceDocumentIds }) => (
							<ToggleRow
								key={id}
								label={title}
								description={t(sourceDocumentIds.length === 0 ? "vault.move.source" : "vault.move.copy")}
								isOn={!excludedIds.includes(id)}
								onChange={(isIncluded) => setIncluded(id, isIncluded)}
							/>
						))}
					</RowCard>
				</LabeledSection>
			)}
			<Banner tone="primary" message={t("vault.move.originalsRemain")} />
			<ActionButton label={t("vault.move.confirm", { count: movedIds.length })} onPress={() => onConfirm(movedIds)} />
			<ActionButton variant="outlined" label={t("common.cancel")} onPress={sheetProps.onClose} />
		</ModalSheet>
	);
}
