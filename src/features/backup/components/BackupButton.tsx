import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { JobSheet } from "@/components/jobs/JobSheet";
import { useJob } from "@/components/jobs/useJob";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { formatFileSize } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { type BackupResult, createBackup } from "@/services/backup/createBackup";
import { useServices } from "@/stores/ServicesContext";
import { ItemCountCard } from "./ItemCountCard";

export function BackupButton(): ReactNode {
	const { t } = useTranslation();
	const language = useUiLanguage();
	const services = useServices();
	const showError = useShowError();
	const job = useJob("createBackup");
	const [result, setResult] = useState<BackupResult | null>(null);

	function startBackup(directoryUri: string | null): void {
		if (directoryUri === null) return;
		job.startJob({
			documentIds: [],
			runTask: (context) => createBackup(services, directoryUri, context),
			onSuccess: setResult,
		});
	}

	function pickDirectory(): void {
		services.platform.externalStorage.pickDirectory().then(startBackup, showError);
	}

	return (
		<>
			<ActionButton icon={HardDriveDownload} label={t("backup.create")} onPress={pickDirectory} />
			<JobSheet
				job={job}
				title={t("backup.creating")}
				failureTitle={t("backup.createFailed")}
				recoveryAction={{ label: t("backup.pickDirectory"), onPress: pickDirectory }}
			/>
			{result && (
				<ModalSheet
					title={t("backup.createdTitle")}
					description={`${result.fileName} · ${formatFileSize(result.sizeBytes, language)}`}
					onClose={() => setResult(null)}
				>
					<ItemCountCard counts={result} />
					<Banner tone="success" message={t("backup.verified")} />
					{result.unreadableCount > 0 && (
						<Banner tone="warning" message={t("backup.unreadable", { count: result.unreadableCount })} />
					)}
					<ActionButton label={t("common.done")} onPress={() => setResult(null)} />
				</ModalSheet>
			)}
		</>
	);
}
