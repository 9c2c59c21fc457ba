import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { type Capture, type CaptureMode, type PageFilter, pageFilterSchema } from "@/domain/document";
import { RADIUS } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { CaptureThumbnail } from "./CaptureThumbnail";

type FilterSelectorProps = {
	capture: Capture;
	mode: CaptureMode;
	isCompact: boolean;
	onChange: (filter: PageFilter) => void;
};

export function FilterSelector({ capture, mode, isCompact, onChange }: FilterSelectorProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	return (
		<View role="radiogroup" aria-label={t("review.filter")} style={styles.row}>
			{pageFilterSchema.options.map((filter) => {
				const isSelected = filter === capture.filter;
				return (
					<Touchable
						key={filter}
						role="radio"
						aria-checked={isSelected}
						onPress={() => onChange(filter)}
						style={styles.option}
					>
						<View style={[styles.ring, isSelected && styles.selectedRing]}>
							<View style={[styles.thumbnail, isCompact && styles.compactThumbnail]}>
								<CaptureThumbnail key={capture.id} capture={{ ...capture, filter }} mode={mode} contentFit="cover" />
							</View>
						</View>
						<Typography
							variant="iconLabel"
							color={isSelected ? "primary" : "textSecondary"}
							maxFontSizeMultiplier={1.3}
						>
							{t(`review.filters.${filter}`)}
						</Typography>
					</Touchable>
				);
			})}
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	row: { flexDirection: "row" },
	option: { flexGrow: 1, alignItems: "center", gap: 2 },
	ring: { padding: 2, borderRadius: RADIUS.control, borderWidth: 2, borderColor: "transparent" },
	selectedRing: { borderColor: colors.primary },
	thumbnail: {
		width: 70,
		height: 58,
		overflow: "hidden",
		borderRadius: RADIUS.small,
		backgroundColor: colors.iconBackground,
	},
	compactThumbnail: { width: 56, height: 30 },
}));
