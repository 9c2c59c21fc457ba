import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { NoTextMessage } from "@/components/documents/TextRecognitionOffer";
import type { TextMatch } from "@/domain/search/findMatches";
import { SPACING } from "@/theme/metrics";
import { hasText, needsRecognition } from "../pageTextStates";
import { PageTextCard } from "./PageTextCard";
import { PendingTextMessage } from "./PendingTextMessage";

/** The space, in dp, that stays visible above and below the active match. */
const MATCH_MARGIN = { start: 80, end: 120 };
const ESTIMATED_CARD_HEIGHT = 600;

type DocumentTextViewProps = LoadedDocument & {
	/** The view opens at this page. */
	pageIndex: number;
	matches?: readonly TextMatch[];
	/** An element of matches. The view scrolls to it. */
	activeMatch?: TextMatch;
	/** Receives the page of activeMatch or, without one, the page at the top of the view. */
	onPageIndexChange: (pageIndex: number) => void;
	onShowPage: (pageIndex: number) => void;
	onRecognize: () => void;
};

/** The recognized text of every page, in a virtualized list. */
export function DocumentTextView({
	document,
	pages,
	pageIndex,
	matches = [],
	activeMatch,
	onPageIndexChange,
	onShowPage,
	onRecognize,
}: DocumentTextViewProps): ReactNode {
	const { t } = useTranslation();
	const [initialPageIndex] = useState(pageIndex);
	const listRef = useRef<LegendListRef>(null);

	// A card reports the position of the active match only while it is mounted.
	useEffect(() => {
		if (!activeMatch || !listRef.current) return;
		const { start, end } = listRef.current.getState();
		const index = activeMatch.pageIndex;
		if (index < start || index > end) listRef.current.scrollToIndex({ index, animated: false });
	}, [activeMatch]);

	if (pages.some((page) => page.isTextPending)) return <PendingTextMessage document={document} />;
	if (!pages.some(hasText)) {
		const message = pages.some(needsRecognition)
			? { title: t("tools.recognition.title"), description: t("tools.recognition.description") }
			: { title: t("document.noText"), description: t("document.noTextDescription") };
		return <NoTextMessage {...message} onRecognize={onRecognize} />;
	}
	return (
		<LegendList
			ref={listRef}
			recycleItems={false}
			data={pages}
			extraData={[matches, activeMatch]}
			keyExtractor={(page) => String(page.index)}
			estimatedItemSize={ESTIMATED_CARD_HEIGHT}
			initialScrollIndex={initialPageIndex}
			onFirstVisibleItemChanged={({ index }) => onPageIndexChange(activeMatch?.pageIndex ?? index)}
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
					onRecognize={onRecognize}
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
