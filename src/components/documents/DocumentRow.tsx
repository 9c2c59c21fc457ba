import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import type { TFunction } from "i18next";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import type { DocumentRecord } from "@/domain/document";
import type { TextRange } from "@/domain/search/textRanges";
import { formatDate } from "@/i18n/formatters";
import type { UiLanguage } from "@/i18n/languages";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { SPACING } from "@/theme/metrics";
import { DocumentThumbnail } from "./DocumentThumbnail";
import { HighlightedText } from "./HighlightedText";

const NO_BREAK_SPACE = "\u00a0";

type PressProps = Pick<
	ComponentProps<typeof Touchable>,
	"onPress" | "onLongPress" | "role" | "aria-checked" | "disabled"
>;

type DocumentRowProps = PressProps & {
	document: DocumentRecord;
	titleRanges?: readonly TextRange[];
	/** A control at the trailing edge, outside the row's own touch target. */
	accessory?: ReactNode;
	/** Shown under the page count and date. */
	children?: ReactNode;
};

function formatRelativeDate(date: Date, t: TFunction, language: UiLanguage): string {
	if (isToday(date)) return t("document.today");
	if (isYesterday(date)) return t("document.yesterday");
	return formatDate(date, isThisYear(date) ? "dayMonth" : "date", language);
}

export function DocumentRow({
	document,
	titleRanges = [],
	accessory,
	children,
	...pressProps
}: DocumentRowProps): ReactNode {
	const { t } = useTranslation();
	const updatedDate = formatRelativeDate(new Date(document.updatedAt), t, useUiLanguage()).replaceAll(
		" ",
		NO_BREAK_SPACE,
	);
	return (
		<View style={styles.row}>
			<Touchable
				{...pressProps}
				pressedScale={0.985}
				style={[styles.content, accessory !== undefined && styles.besideAccessory]}
			>
				<DocumentThumbnail document={document} />
				<View style={styles.text}>
					<HighlightedText variant="rowTitle" numberOfLines={2} text={document.title} ranges={titleRanges} />
					<Typography variant="metadata" color="textSecondary">
						{[t("common.pageCount", { count: document.pageCount }), updatedDate].join(" · ")}
					</Typography>
					{children}
				</View>
			</Touchable>
			{accessory}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	content: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
	besideAccessory: { paddingRight: 0 },
	text: { flex: 1, gap: 2 },
});
