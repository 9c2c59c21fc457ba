import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { type FileImport, useFileImport } from "@/components/import/useFileImport";
import { useShowToast } from "@/components/ui/ToastProvider";
import { useServices } from "@/stores/ServicesContext";
import { useVault, useVaultStore } from "@/stores/vaultHooks";

export type VaultImport = FileImport & { pickPhotos: () => void };

/** Imports picked files, including those whose picker locked the vault and those that a lock interrupted. */
export function useVaultImport(): VaultImport {
	const { t } = useTranslation();
	const vault = useVault();
	const { filePicker } = useServices().platform;
	const showError = useShowError();
	const showToast = useShowToast();
	// The default can open a Library screen, which would lock the vault.
	const fileImport = useFileImport({
		onImported: (documents) => showToast(t("fileImport.importedCount", { count: documents.length })),
	});
	const { queue } = fileImport.sheetControls;
	useEffect(() => vault.deferImportOnLock(queue), [vault, queue]);
	const hasPendingFiles = useVaultStore((state) => state.pendingFiles.length > 0);
	const importPendingFiles = useEffectEvent(() => fileImport.importFiles(vault.takePendingFiles()));
	useEffect(() => {
		if (hasPendingFiles) importPendingFiles();
	}, [hasPendingFiles]);
	return { ...fileImport, pickPhotos: () => filePicker.pickPhotos().then(fileImport.importFiles, showError) };
}
