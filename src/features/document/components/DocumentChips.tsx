import ScanText from "lucide-react-native/icons/scan-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { NotesChip } from "@/components/documents/NotesChip";
import { FilterChip } from "@/components/ui/FilterChip";
import { BYTES_PER_MEGABYTE } from "@/domain/limits";
import { SPACING } from "@/theme/metrics";
import { needsRecognition } from "../pageTextStates";

/** Reading notes loads the whole PDF into memory. Those of a larger one are listed by the Note tool only. */
const MAX_SIZE_BYTES = 25 * BYTES_PER_MEGABYTE;

type DocumentChipsProps = LoadedDocument & { onShowPage: (pageIndex: number) => void; onRecognize: () => void };

/** Floats over the top corner of its parent. A scan's own PDF has no notes and was recognized when it was saved. */
export function DocumentChips({ document, pages, onShowPage, onRecognize }: DocumentChipsProps): ReactNode {
	const { t } = useTranslation();
	if (pages[0].imagePath !== null) return null;
	return (
		<View style={styles.corner}>
			{pages.every(needsRecognition) && (
				<FilterChip icon={ScanText} iconColor="primary" label={t("tools.recognition.start")} onPress={onRecognize} />
			)}
			{document.sizeBytes <= MAX_SIZE_BYTES && <NotesChip document={document} onShowPage={onShowPage} />}
		</View>
	);
}

const styles = StyleSheet.create({
	corner: { position: "absolute", top: 0, right: SPACING.lg, alignItems: "flex-end" },
});
