import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DocumentSearch } from "@/components/documents/useDocumentSearch";
import { ExtractedDataLink } from "@/components/extraction/ExtractedDataLink";
import { DraftBanner } from "@/components/scan/DraftBanner";
import { Banner } from "@/components/ui/Banner";
import { useDocumentStore } from "@/stores/documentHooks";
import { useIsInVault } from "@/stores/vaultHooks";
import { SPACING } from "@/theme/metrics";

type LibraryNoticesProps = {
	search?: DocumentSearch | null;
	/** False hides the links to an unfinished scan and to the extracted data. */
	showsLinks?: boolean;
};

export function LibraryNotices({ search, showsLinks = true }: LibraryNoticesProps): ReactNode {
	const { t } = useTranslation();
	const isInVault = useIsInVault();
	const unreadableCount = useDocumentStore((state) => state.unreadableIds.length);
	return (
		<View style={styles.notices}>
			{showsLinks && <DraftBanner />}
			{showsLinks && !isInVault && <ExtractedDataLink />}
			{unreadableCount > 0 && <Banner tone="warning" message={t("library.unreadable", { count: unreadableCount })} />}
			{search && search.failedCount > 0 && (
				<Banner tone="warning" message={t("library.unsearched", { count: search.failedCount })} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
