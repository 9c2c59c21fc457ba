import { useQuery } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { ModelRow } from "@/components/translation/ModelRow";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { RowCard } from "@/components/ui/Card";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { Language } from "@/domain/translation/languages";
import { formatFileSize } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { sumNumbers } from "@/lib/math";
import { useServices } from "@/stores/ServicesContext";
import { useTranslationModels } from "@/stores/translationHooks";

const CONNECTION_POLL_INTERVAL_MS = 1500;

type DownloadSheetProps = { languages: readonly Language[]; onClose: () => void };

/** Fetches every missing one of languages. Closing the sheet leaves the download running. */
export function DownloadSheet({ languages, onClose }: DownloadSheetProps): ReactNode {
	const { t } = useTranslation();
	const uiLanguage = useUiLanguage();
	const { platform, translationModels } = useServices();
	const models = useTranslationModels();
	const { data: isOnline = true } = useQuery({
		queryKey: ["isOnline"],
		queryFn: () => platform.fileTransfer.isOnline(),
		refetchInterval: CONNECTION_POLL_INTERVAL_MS,
	});
	const missingModels = languages.map((language) => models[language]).filter((model) => model.state !== "ready");
	const missingBytes = sumNumbers(missingModels.map((model) => model.sizeBytes ?? 0));
	const failedModel = missingModels.find((model) => model.state === "failed");

	function getDownloadLabel(): string {
		if (failedModel) return t("common.retry");
		if (missingBytes === 0) return t("translate.models.download");
		return t("translate.models.downloadSize", { size: formatFileSize(missingBytes, uiLanguage) });
	}

	return (
		<ModalSheet
			title={t("translate.models.promptTitle")}
			description={t("translate.models.promptDescription")}
			onClose={onClose}
		>
			<RowCard>
				{languages.map((language) => (
					<ModelRow key={language} language={language} />
				))}
			</RowCard>
			{failedModel && <Banner tone="error" message={getErrorMessage(t, failedModel.error)} />}
			{!failedModel && !isOnline && <Banner tone="warning" message={t("errors.modelOffline")} />}
			{missingModels.some((model) => model.state === "downloading") ? (
				<ActionButton
					variant="outlined"
					label={t("translate.models.cancel")}
					onPress={() => translationModels.cancelDownloads(languages)}
				/>
			) : (
				<ActionButton
					icon={Download}
					label={getDownloadLabel()}
					onPress={() => translationModels.downloadModels(languages)}
				/>
			)}
			<ActionButton variant="text" label={t("common.close")} onPress={onClose} />
		</ModalSheet>
	);
}
