import Redo2 from "lucide-react-native/icons/redo-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ANNOTATION_TOOL_ICONS } from "@/components/tools/annotationToolIcons";
import { OverflowRow } from "@/components/ui/OverflowRow";
import { RoundButton } from "@/components/ui/RoundButton";
import { Toolbar, ToolbarButton } from "@/components/ui/Toolbar";
import { Typography } from "@/components/ui/Typography";
import { ANNOTATION_TOOLS } from "@/domain/annotation/Annotation";
import { isResizable } from "@/domain/annotation/markGeometry";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import type { EditorState } from "../hooks/useEditorState";

type ToolPanelProps = { editor: EditorState; options: ReactNode; applyButton: ReactNode };

/** Its height is the same for every tool and selection, so the page never moves under a finger. */
export function ToolPanel({ editor, options, applyButton }: ToolPanelProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const styles = useThemedStyles(themedStyles);
	const { selection, tool } = editor;
	const selectionHint = selection && (isResizable(selection) ? "resize" : "move");
	return (
		<View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}>
			<Typography variant="caption" color="textSecondary" isCentered numberOfLines={1} adjustsFontSizeToFit>
				{t(`annotate.hints.${selectionHint ?? tool}`)}
			</Typography>
			<View key={tool} style={styles.optionsViewport}>
				<OverflowRow background="background" contentStyle={styles.options}>
					{options}
				</OverflowRow>
			</View>
			<Toolbar>
				{ANNOTATION_TOOLS.map((name) => (
					<ToolbarButton
						key={name}
						icon={ANNOTATION_TOOL_ICONS[name]}
						label={t(`annotate.tools.${name}`)}
						isSelected={name === tool}
						onPress={() => editor.selectTool(name)}
					/>
				))}
			</Toolbar>
			<View style={styles.actions}>
				<RoundButton
					icon={Undo2}
					label={t("annotate.undo")}
					isDisabled={!editor.canUndo}
					onPress={() => editor.stepHistory(-1)}
				/>
				<RoundButton
					icon={Redo2}
					label={t("annotate.redo")}
					isDisabled={!editor.canRedo}
					onPress={() => editor.stepHistory(1)}
				/>
				<View style={styles.apply}>{applyButton}</View>
			</View>
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	panel: {
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingTop: SPACING.md,
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
		backgroundColor: colors.background,
		boxShadow: `0 -1px 0 ${colors.outline}`,
	},
	optionsViewport: { height: 56, marginHorizontal: -SPACING.lg, overflow: "hidden" },
	options: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
	},
	actions: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingTop: SPACING.xs },
	apply: { flex: 1 },
}));
