import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { JobSheet } from "@/components/jobs/JobSheet";
import { useJob } from "@/components/jobs/useJob";
import { useAppNavigation } from "@/components/navigation/routes";
import { useReloadSignatures } from "@/components/signatures/useSignatures";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { ExternalFile } from "@/platform/FilePicker";
import { type RestoreResult, restoreBackup } from "@/services/backup/restoreBackup";
import { useServices } from "@/stores/ServicesContext";
import { ItemCountCard } from "./ItemCountCard";

/** Android's document providers report a zip file under any of these types. */
const ZIP_MIME_TYPES = ["application/zip", "application/x-zip-compressed", "application/octet-stream"];

function RestoreResultSheet({ result, onClose }: { result: RestoreResult; onClose: () => void }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const hasAdded = result.documentCount + result.categoryCount + result.signatureCount > 0;
	return (
		<ModalSheet
			title={t(hasAdded || result.repairedCount > 0 ? "backup.restoredTitle" : "backup.upToDateTitle")}
			description={t(hasAdded ? "backup.restoredDescription" : "backup.upToDateDescription")}
			onClose={onClose}
		>
			{hasAdded && <ItemCountCard counts={result} />}
			{result.repairedCount > 0 && (
				<Banner tone="success" message={t("backup.repaired", { count: result.repairedCount })} />
			)}
			{result.existingCount > 0 && (
				<Banner tone="primary" message={t("backup.existing", { count: result.existingCount })} />
			)}
			<ActionButton label={t("backup.openLibrary")} onPress={() => navigation.popTo("Tabs", { screen: "Library" })} />
		</ModalSheet>
	);
}

export function RestoreButton({ variant }: { variant: "filled" | "outlined" }): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const showError = useShowError();
	const reloadSignatures = useReloadSignatures();
	const job = useJob("restoreBackup");
	const [result, setResult] = useState<RestoreResult | null>(null);

	function startRestore([file]: ExternalFile[]): void {
		if (!file) return;
		job.startJob({
			documentIds: [],
			runTask: (context) => restoreBackup(services, file.uri, context).finally(reloadSignatures),
			onSuccess: setResult,
		});
	}

	function pickBackup(): void {
		services.platform.filePicker
			.pickFiles({ mimeTypes: ZIP_MIME_TYPES, allowsMultiple: false })
			.then(startRestore, showError);
	}

	return (
		<>
			<ActionButton variant={variant} icon={ArchiveRestore} label={t("backup.restore")} onPress={pickBackup} />
			<JobSheet
				job={job}
				title={t("backup.restoring")}
				failureTitle={t("backup.restoreFailed")}
				recoveryAction={{ label: t("backup.pickBackup"), onPress: pickBackup }}
			/>
			{result && <RestoreResultSheet result={result} onClose={() => setResult(null)} />}
		</>
	);
}
