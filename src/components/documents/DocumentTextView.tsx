import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Page } from "@/domain/document";
import type { TextMatch } from "@/domain/search/findMatches";
import { SPACING } from "@/theme/metrics";
import type { LoadedDocument } from "./DocumentLoader";
import { PageTextCard } from "./PageTextCard";
import { PendingTextMessage } from "./PendingTextMessage";
import { TextRecognitionOffer } from "./TextRecognitionOffer";

/** The space, in dp, that stays visible above and below the active match. */
const MATCH_MARGIN = { start: 80, end: 120 };
const ESTIMATED_CARD_HEIGHT = 600;

type DocumentTextViewProps = LoadedDocument & {
	initialPageIndex: number;
	matches?: readonly TextMatch[];
	/** An element of matches. The view scrolls to it. */
	activeMatch?: TextMatch;
	onShowPage: (pageIndex: number) => void;
};

/** The recognized text of every page, in a virtualized list. */
export function DocumentTextView({
	document,
	pages: storedPages,
	initialPageIndex,
	matches = [],
	activeMatch,
	onShowPage,
}: DocumentTextViewProps): ReactNode {
	const { t } = useTranslation();
	const [recognizedPages, setRecognizedPages] = useState<Page[] | null>(null);
	const pages = recognizedPages ?? storedPages;
	const listRef = useRef<LegendListRef>(null);

	// A card reports the position of the active match only while it is mounted.
	useEffect(() => {
		if (!activeMatch || !listRef.current) return;
		const { start, end } = listRef.current.getState();
		const index = activeMatch.pageIndex;
		if (index < start || index > end) listRef.current.scrollToIndex({ index, animated: false });
	}, [activeMatch]);

	if (pages.some((page) => page.isTextPending)) return <PendingTextMessage document={document} />;
	if (pages.every((page) => page.ocrText === "")) {
		return (
			<TextRecognitionOffer
				documentId={document.id}
				onRecognized={setRecognizedPages}
				title={t("document.noText")}
				description={t("document.noTextDescription")}
			/>
		);
	}
	return (
		<LegendList
			ref={listRef}
			recycleItems={false}
			data={pages}
			extraData={[matches, activeMatch]}
			keyExtractor={(page) => page.id}
			estimatedItemSize={ESTIMATED_CARD_HEIGHT}
			initialScrollIndex={initialPageIndex}
			renderItem={({ item: page, index }) => (
				<PageTextCard
					document={document}
					page={page}
					ranges={matches
						.filter((match) => match.pageIndex === index)
						.map((match) => ({ ...match, isActive: match === activeMatch }))}
					onActiveRangeLayout={(itemOffset) =>
						listRef.current?.scrollIndexIntoView({ index, itemOffset, viewportMargin: MATCH_MARGIN, animated: false })
					}
					onShowPage={() => onShowPage(index)}
				/>
			)}
			style={styles.list}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1, marginBottom: SPACING.sm },
	content: { paddingBottom: SPACING.md },
});
