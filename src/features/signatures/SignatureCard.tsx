import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShowError } from "@/components/errors/useShowError";
import { DrawingPreview } from "@/components/signatures/InkPath";
import { useReloadSignatures } from "@/components/signatures/useSignatures";
import { RowCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { StaticRow } from "@/components/ui/MenuRow";
import { RoundButton } from "@/components/ui/RoundButton";
import { TextPromptSheet } from "@/components/ui/TextPromptSheet";
import { MAX_SIGNATURE_NAME_LENGTH, type Signature } from "@/domain/annotation/Signature";
import { formatDate } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { deleteSignature, renameSignature } from "@/services/signatures/signatureFiles";
import { useServices } from "@/stores/ServicesContext";
import { PAPER_COLOR } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";

export function SignatureCard({ signature }: { signature: Signature }): ReactNode {
	const { t } = useTranslation();
	const language = useUiLanguage();
	const services = useServices();
	const showError = useShowError();
	const reloadSignatures = useReloadSignatures();
	const [openSheet, setOpenSheet] = useState<"rename" | "delete" | null>(null);
	const closeSheet = (): void => setOpenSheet(null);
	return (
		<>
			<RowCard>
				<View style={styles.paper}>
					<DrawingPreview drawing={signature} />
				</View>
				<StaticRow label={signature.name} description={formatDate(new Date(signature.createdAt), "date", language)}>
					<View style={styles.actions}>
						<RoundButton
							variant="plain"
							icon={Pencil}
							label={t("signatures.rename", { name: signature.name })}
							onPress={() => setOpenSheet("rename")}
						/>
						<RoundButton
							variant="plain"
							icon={Trash}
							label={t("signatures.delete", { name: signature.name })}
							onPress={() => setOpenSheet("delete")}
						/>
					</View>
				</StaticRow>
			</RowCard>
			{openSheet === "rename" && (
				<TextPromptSheet
					title={t("common.rename")}
					label={t("signatures.name")}
					initialValue={signature.name}
					maxLength={MAX_SIGNATURE_NAME_LENGTH}
					onSubmit={(name) =>
						renameSignature(services, signature.id, name).then(reloadSignatures).then(closeSheet, showError)
					}
					onClose={closeSheet}
				/>
			)}
			{openSheet === "delete" && (
				<ConfirmSheet
					isDestructive
					title={t("signatures.deleteTitle", { name: signature.name })}
					description={t("signatures.deleteDescription")}
					confirmLabel={t("common.delete")}
					onConfirm={() => deleteSignature(services, signature.id).then(reloadSignatures, showError)}
					onClose={closeSheet}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	paper: { height: 132, padding: SPACING.xxl, backgroundColor: PAPER_COLOR },
	actions: { flexDirection: "row", marginRight: -SPACING.sm },
});
