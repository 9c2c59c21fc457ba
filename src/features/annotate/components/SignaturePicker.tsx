import Plus from "lucide-react-native/icons/plus";
import Settings2 from "lucide-react-native/icons/settings-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppNavigation } from "@/components/navigation/routes";
import { DrawingPreview } from "@/components/signatures/InkPath";
import { useSignatures } from "@/components/signatures/useSignatures";
import { ActionButton } from "@/components/ui/ActionButton";
import { RoundButton } from "@/components/ui/RoundButton";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Touchable } from "@/components/ui/Touchable";
import type { Annotation } from "@/domain/annotation/Annotation";
import type { Signature } from "@/domain/annotation/Signature";
import { PAPER_COLOR } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

type SignaturePickerProps = {
	selection: Annotation | undefined;
	onPick: (signature: Signature) => void;
	onAdd: () => void;
};

/** The children of a row: one tile per saved signature, then the buttons that add and manage them. */
export function SignaturePicker({ selection, onPick, onAdd }: SignaturePickerProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const styles = useThemedStyles(themedStyles);
	const { data: signatures = [], isPending } = useSignatures();
	const selectedPath = selection?.kind === "signature" ? selection.payload.svgPath : null;
	if (isPending) return null;
	if (signatures.length === 0) {
		return (
			<View style={styles.fill}>
				<ActionButton variant="dashed" icon={Plus} label={t("signatures.add")} onPress={onAdd} />
			</View>
		);
	}
	return (
		<>
			{signatures.map((signature) => (
				<Touchable
					key={signature.id}
					aria-label={t("annotate.insertSignature", { name: signature.name })}
					onPress={() => onPick(signature)}
					style={[styles.tile, styles.paper, signature.svgPath === selectedPath && styles.selected]}
				>
					<DrawingPreview drawing={signature} />
				</Touchable>
			))}
			<Touchable aria-label={t("signatures.add")} onPress={onAdd} style={[styles.tile, styles.addTile]}>
				<ThemedIcon icon={Plus} />
			</Touchable>
			<RoundButton
				variant="plain"
				icon={Settings2}
				label={t("annotate.manageSignatures")}
				onPress={() => navigation.navigate("Signatures")}
			/>
		</>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	fill: { flex: 1 },
	tile: {
		height: 56,
		alignItems: "center",
		justifyContent: "center",
		padding: SPACING.sm,
		borderRadius: RADIUS.control,
		borderWidth: 1.5,
	},
	paper: { width: 112, borderColor: colors.outline, backgroundColor: PAPER_COLOR },
	selected: { borderWidth: 2, borderColor: colors.primary },
	addTile: { flexGrow: 1, minWidth: 56, borderStyle: "dashed", borderColor: colors.disabled },
}));
