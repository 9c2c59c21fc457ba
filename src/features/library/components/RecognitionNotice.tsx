import ScanText from "lucide-react-native/icons/scan-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RowCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { SPACING } from "@/theme/metrics";

/** Offers text recognition for the imported scans that a search could match only by title. */
export function RecognitionNotice({
	documentCount,
	onPress,
}: {
	documentCount: number;
	onPress: () => void;
}): ReactNode {
	const { t } = useTranslation();
	if (documentCount === 0) return null;
	return (
		<View style={styles.notice}>
			<RowCard>
				<MenuRow
					icon={ScanText}
					tone="primary"
					label={t("tools.recognition.start")}
					description={t("library.unrecognized", { count: documentCount })}
					hasChevron
					onPress={onPress}
				/>
			</RowCard>
		</View>
	);
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md } });
