import { useMutation } from "@tanstack/react-query";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ComponentRef, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShowError } from "@/components/errors/useShowError";
import { ActionButton } from "@/components/ui/ActionButton";
import { DiscardChangesSheet } from "@/components/ui/DiscardChangesSheet";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { ScreenHeading } from "@/components/ui/ScreenHeading";
import { TopBar } from "@/components/ui/TopBar";
import { useBackButton } from "@/components/ui/useBackButton";
import { createDrawing } from "@/domain/annotation/Drawing";
import { INK_COLORS } from "@/domain/annotation/markStyles";
import type { Signature } from "@/domain/annotation/Signature";
import type { Point } from "@/domain/geometry";
import { createSignature } from "@/services/signatures/signatureFiles";
import { useServices } from "@/stores/ServicesContext";
import { SPACING } from "@/theme/metrics";
import { SignaturePad } from "./SignaturePad";
import { SwatchPicker } from "./SwatchPicker";
import { useReloadSignatures, useSignatures } from "./useSignatures";

const STROKE_WIDTH_DP = 3.5;
const SIGNATURE_COLORS = { black: INK_COLORS.black, blue: INK_COLORS.blue };

type NewSignatureViewProps = {
	/** Called before onClose. */
	onSave?: (signature: Signature) => void;
	onClose: () => void;
};

/** A whole screen on which the user draws and saves a signature. */
export function NewSignatureView({ onSave, onClose }: NewSignatureViewProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const showError = useShowError();
	const { data: signatures = [] } = useSignatures();
	const reloadSignatures = useReloadSignatures();
	const inkRef = useRef<ComponentRef<typeof View>>(null);
	const [strokes, setStrokes] = useState<Point[][]>([]);
	const [color, setColor] = useState(SIGNATURE_COLORS.blue);
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const pen = { color, strokeWidth: STROKE_WIDTH_DP };
	const isEmpty = strokes.length === 0;

	function findUnusedName(number: number): string {
		const name = t("signatures.defaultName", { number });
		return signatures.some((signature) => signature.name === name) ? findUnusedName(number + 1) : name;
	}

	const saveMutation = useMutation({
		mutationFn: async () => {
			const pngBytes = await services.platform.viewCapture.capturePng(inkRef);
			const name = findUnusedName(signatures.length + 1);
			return createSignature(services, { name, drawing: createDrawing(strokes, pen).drawing, pngBytes });
		},
		onSuccess: async (signature) => {
			await reloadSignatures();
			onSave?.(signature);
			onClose();
		},
		onError: showError,
	});

	function requestClose(): void {
		if (isEmpty) onClose();
		else setIsConfirmingDiscard(true);
	}
	useBackButton(true, requestClose);

	return (
		<Screen>
			<TopBar navigationAction="close" onNavigate={requestClose}>
				<RoundButton
					icon={Undo2}
					label={t("signatures.undoStroke")}
					isDisabled={isEmpty}
					onPress={() => setStrokes(strokes.slice(0, -1))}
				/>
			</TopBar>
			<View style={styles.content}>
				<ScreenHeading title={t("signatures.newTitle")} description={t("signatures.newDescription")} />
				<SignaturePad
					strokes={strokes}
					pen={pen}
					inkRef={inkRef}
					onStroke={(points) => setStrokes((current) => [...current, points])}
				/>
				<View style={styles.options}>
					<SwatchPicker colors={SIGNATURE_COLORS} value={color} onChange={setColor} />
					<ActionButton variant="text" label={t("common.clear")} isDisabled={isEmpty} onPress={() => setStrokes([])} />
				</View>
			</View>
			<ScreenFooter>
				<ActionButton
					label={t("common.save")}
					isDisabled={isEmpty}
					isLoading={saveMutation.isPending}
					onPress={() => saveMutation.mutate()}
				/>
			</ScreenFooter>
			{isConfirmingDiscard && (
				<DiscardChangesSheet
					title={t("signatures.discardTitle")}
					description={t("signatures.discardDescription")}
					onConfirm={onClose}
					onClose={() => setIsConfirmingDiscard(false)}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
	options: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
