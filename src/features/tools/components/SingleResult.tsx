import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ScreenContent, ScreenFooter } from "@/components/ui/Screen";
import { useLayoutSize } from "@/components/ui/useLayoutSize";

/** Below this height the buttons share a row, so that the summary's notices stay visible. */
const COMPACT_HEIGHT_DP = 620;

type SingleResultProps = { summary: ReactNode; onShare: () => void; onOpen: () => void };

/** The result of a tool that made one document. */
export function SingleResult({ summary, onShare, onOpen }: SingleResultProps): ReactNode {
	const { t } = useTranslation();
	const [size, handleLayout] = useLayoutSize();
	const isCompact = size !== null && size.height < COMPACT_HEIGHT_DP;
	const openButton = <ActionButton variant="outlined" label={t("tools.result.open")} onPress={onOpen} />;
	return (
		<View onLayout={handleLayout} style={styles.result}>
			<ScreenContent>{summary}</ScreenContent>
			<ScreenFooter>
				{isCompact ? (
					<ButtonRow>
						{openButton}
						<ActionButton label={t("common.share")} onPress={onShare} />
					</ButtonRow>
				) : (
					<>
						<ActionButton icon={Share} label={t("common.share")} onPress={onShare} />
						{openButton}
					</>
				)}
			</ScreenFooter>
		</View>
	);
}

const styles = StyleSheet.create({ result: { flex: 1 } });
