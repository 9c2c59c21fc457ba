import Download from "lucide-react-native/icons/download";
import Languages from "lucide-react-native/icons/languages";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { useShowError } from "@/components/errors/useShowError";
import { ModelRow } from "@/components/translation/ModelRow";
import { useModelLabels } from "@/components/translation/useModelLabels";
import { Banner } from "@/components/ui/Banner";
import { RowCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { MenuRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { RoundButton } from "@/components/ui/RoundButton";
import { LANGUAGES, type Language } from "@/domain/translation/languages";
import { useServices } from "@/stores/ServicesContext";
import { useTranslationModels } from "@/stores/translationHooks";

function ModelActions({ language }: { language: Language }): ReactNode {
	const { t } = useTranslation();
	const { translationModels } = useServices();
	const { state } = useTranslationModels()[language];
	const showError = useShowError();
	const [isConfirming, setIsConfirming] = useState(false);
	const values = { language: t(`translate.languages.${language}`) };

	function deleteModel(): void {
		translationModels.deleteModel(language).catch(showError);
	}

	if (state === "ready") {
		return (
			<>
				<RoundButton
					variant="plain"
					icon={Trash}
					label={t("translate.models.deleteLanguage", values)}
					onPress={() => setIsConfirming(true)}
				/>
				{isConfirming && (
					<ConfirmSheet
						isDestructive
						title={t("translate.models.deleteTitle", values)}
						description={t("translate.models.deleteDescription")}
						confirmLabel={t("common.delete")}
						onConfirm={deleteModel}
						onClose={() => setIsConfirming(false)}
					/>
				)}
			</>
		);
	}
	return (
		<>
			{state === "failed" && (
				<RoundButton
					variant="plain"
					icon={RotateCw}
					label={t("translate.models.retryLanguage", values)}
					onPress={() => translationModels.downloadModels([language])}
				/>
			)}
			<RoundButton
				variant="plain"
				icon={X}
				label={t("translate.models.cancelLanguage", values)}
				onPress={state === "failed" ? deleteModel : () => translationModels.cancelDownloads([language])}
			/>
		</>
	);
}

export function TranslationSection(): ReactNode {
	const { t } = useTranslation();
	const { translationModels } = useServices();
	const models = useTranslationModels();
	const getModelLabels = useModelLabels();
	const [isAdding, setIsAdding] = useState(false);
	const absentLanguages = LANGUAGES.filter((language) => models[language].state === "absent");
	const failedModel = Object.values(models).find((model) => model.state === "failed");

	function addLanguage(language: Language): void {
		setIsAdding(false);
		void translationModels.downloadModels([language]);
	}

	return (
		<LabeledSection label={t("translate.models.section")}>
			<RowCard>
				{LANGUAGES.filter((language) => !absentLanguages.includes(language)).map((language) => (
					<ModelRow key={language} language={language}>
						<ModelActions language={language} />
					</ModelRow>
				))}
				{absentLanguages.length > 0 && (
					<MenuRow
						hasChevron
						icon={Languages}
						label={t("translate.models.add")}
						description={t("translate.models.addDescription")}
						onPress={() => setIsAdding(true)}
					/>
				)}
			</RowCard>
			{failedModel && <Banner tone="error" message={getErrorMessage(t, failedModel.error)} />}
			{isAdding && (
				<ModalSheet title={t("translate.models.add")} onClose={() => setIsAdding(false)}>
					<RowCard>
						{absentLanguages.map((language) => (
							<MenuRow
								key={language}
								icon={Download}
								{...getModelLabels(language)}
								onPress={() => addLanguage(language)}
							/>
						))}
					</RowCard>
				</ModalSheet>
			)}
		</LabeledSection>
	);
}
