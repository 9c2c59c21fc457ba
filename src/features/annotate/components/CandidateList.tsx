import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SelectionMark } from "@/components/tools/SelectionMark";
import { ActionButton } from "@/components/ui/ActionButton";
import { RowCard } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { SPACING } from "@/theme/metrics";
import { isCode } from "../candidateGroups";
import type { CandidateSelection } from "../hooks/useCandidateSelection";

const ROW_BATCH_SIZE = 20;

export function CandidateList({
	selection: { groups, setGroupSelected },
}: {
	selection: CandidateSelection;
}): ReactNode {
	const { t } = useTranslation();
	const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
	return (
		<RowCard>
			{groups.slice(0, rowCount).map(({ key, candidates, isSelected }) => {
				const [candidate] = candidates;
				const kindLabel = t(`redaction.kinds.${candidate.kind}`, { count: candidates.length });
				const pageNumbers = [...new Set(candidates.map(({ pageIndex }) => pageIndex + 1))];
				const pageLabel = t("redaction.pages", { count: pageNumbers.length, pageNumbers: pageNumbers.join(", ") });
				return (
					<Touchable
						key={key}
						role="checkbox"
						aria-checked={isSelected}
						onPress={() => setGroupSelected(key, !isSelected)}
						style={styles.row}
					>
						<View style={styles.text}>
							<Typography variant="rowTitle" numberOfLines={2}>
								{isCode(candidate) ? kindLabel : candidate.text}
							</Typography>
							<Typography variant="caption" color="textSecondary" numberOfLines={2}>
								{isCode(candidate) ? pageLabel : `${kindLabel} · ${pageLabel}`}
							</Typography>
						</View>
						<SelectionMark isSelected={isSelected} />
					</Touchable>
				);
			})}
			{groups.length > rowCount && (
				<ActionButton
					variant="text"
					label={t("redaction.showMore")}
					onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)}
				/>
			)}
		</RowCard>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
	},
	text: { flex: 1 },
});
