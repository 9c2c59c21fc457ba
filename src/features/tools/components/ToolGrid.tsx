import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, PixelRatio, StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import type { DocumentRecord } from "@/domain/document";
import type { ToneName } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import { TOOL_GROUPS, type ToolDefinition } from "../ToolDefinition";
import { useOpenTool } from "../useOpenTool";

/** At a font scale of 1, four columns fit the longest one-word label from this width on. */
const MIN_FOUR_COLUMN_WIDTH = 328;

type ToolButtonProps = { tool: ToolDefinition; tone: ToneName; columnCount: number; document?: DocumentRecord };

function ToolButton({ tool, tone, columnCount, document }: ToolButtonProps): ReactNode {
	const { t } = useTranslation();
	const openTool = useOpenTool();
	return (
		<Touchable
			accessibilityHint={t(`${tool.messageKey}.description`)}
			disabled={document && tool.kind !== "standalone" && tool.isEligible?.(document) === false}
			onPress={() => {
				Keyboard.dismiss();
				openTool(tool, document?.id);
			}}
			pressedScale={0.92}
			style={[styles.button, { width: `${Math.floor(100 / columnCount)}%` }]}
		>
			<IconBadge icon={tool.icon} tone={tone} size="large" />
			<Typography variant="captionStrong" isCentered>
				{t(`${tool.messageKey}.label`)}
			</Typography>
		</Touchable>
	);
}

/** Shows tools by group. document is preselected in the tool that the user opens. */
export function ToolGrid({
	tools,
	document,
}: {
	tools: readonly ToolDefinition[];
	document?: DocumentRecord;
}): ReactNode {
	const { t } = useTranslation();
	const [size, handleLayout] = useLayoutSize();
	const columnCount = size && size.width / PixelRatio.getFontScale() < MIN_FOUR_COLUMN_WIDTH ? 3 : 4;
	return (
		<View onLayout={handleLayout} style={styles.groups}>
			{TOOL_GROUPS.map(({ name, tone }) => {
				const groupTools = tools.filter((tool) => tool.group === name);
				if (groupTools.length === 0) return null;
				return (
					<LabeledSection key={name} label={t(`tools.groups.${name}`)}>
						<Card style={styles.card}>
							{groupTools.map((tool) => (
								<ToolButton key={tool.id} tool={tool} tone={tone} columnCount={columnCount} document={document} />
							))}
						</Card>
					</LabeledSection>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	groups: { gap: SPACING.xl },
	card: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: SPACING.xs, paddingVertical: SPACING.sm },
	button: { alignItems: "center", gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
