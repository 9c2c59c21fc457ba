import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, StyleSheet, View } from "react-native";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { logUnexpectedError } from "@/components/errors/useShowError";
import { IconBadge } from "@/components/ui/IconBadge";
import type { IconComponent } from "@/components/ui/ThemedIcon";
import { Typography } from "@/components/ui/Typography";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { hasErrorCode } from "@/domain/AppError";
import { PIN_LENGTH } from "@/domain/vault/pinPolicy";
import { CancellationError } from "@/lib/cancellation";
import { usePlatform } from "@/platform/PlatformContext";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { PinDots } from "./PinDots";
import { type IconKey, PinKeypad } from "./PinKeypad";

// A shorter screen first loses the badge and then gets smaller keys, so that the keypad needs no scrolling.
const MIN_BADGE_HEIGHT_DP = 640;
const MIN_LARGE_KEY_HEIGHT_DP = 560;

export type PinFormProps = {
	icon: IconComponent;
	title: string;
	description: string;
	/** Called at the last digit. A rejection is shown in place of description. */
	onSubmit: (pin: string) => Promise<void> | void;
	/** Shown as an error until the first digit. */
	initialErrorMessage?: string;
	/** Disables the keypad and says why. */
	blockedMessage?: string;
	extraKey?: IconKey;
	footer?: ReactNode;
};

export function PinForm({ onSubmit, initialErrorMessage, blockedMessage, ...props }: PinFormProps): ReactNode {
	const { t } = useTranslation();
	const { haptics } = usePlatform();
	const [size, handleLayout] = useLayoutSize();
	const height = size?.height ?? MIN_BADGE_HEIGHT_DP;
	const isCompact = height < MIN_LARGE_KEY_HEIGHT_DP;
	const [pin, setPin] = useState("");
	const [errorMessage, setErrorMessage] = useState(initialErrorMessage);

	function showFailure(error: unknown): void {
		if (error instanceof CancellationError) return;
		logUnexpectedError(error);
		haptics.playEffect("error");
		AccessibilityInfo.announceForAccessibility(getErrorMessage(t, error));
		// blockedMessage shows a lockout, and ends with it.
		if (!hasErrorCode(error, "vaultLockedOut")) setErrorMessage(getErrorMessage(t, error));
	}

	const { mutate, isPending } = useMutation({
		mutationFn: async (completePin: string) => onSubmit(completePin),
		onError: showFailure,
		onSettled: () => setPin(""),
	});

	function changePin(newPin: string): void {
		if (pin.length === PIN_LENGTH) return;
		setPin(newPin);
		setErrorMessage(undefined);
		if (newPin.length === PIN_LENGTH) mutate(newPin);
	}

	const failureMessage = blockedMessage ?? errorMessage;
	return (
		<ScrollView alwaysBounceVertical={false} onLayout={handleLayout} contentContainerStyle={styles.content}>
			{height >= MIN_BADGE_HEIGHT_DP && (
				<IconBadge icon={props.icon} tone={blockedMessage ? "error" : "primary"} size="display" />
			)}
			<View style={styles.prompt}>
				<Typography variant={isCompact ? "heading" : "title"} isCentered>
					{props.title}
				</Typography>
				<View style={styles.message}>
					<Typography color={failureMessage ? "error" : "textSecondary"} isCentered style={styles.messageText}>
						{failureMessage ?? props.description}
					</Typography>
				</View>
				<PinDots digitCount={pin.length} isChecking={isPending} hasError={errorMessage !== undefined} />
			</View>
			<PinKeypad
				isCompact={isCompact}
				isDisabled={blockedMessage !== undefined}
				extraKey={props.extraKey}
				onDigit={(digit) => changePin(pin + digit)}
				onDelete={() => changePin(pin.slice(0, -1))}
			/>
			<View style={styles.footer}>{props.footer}</View>
		</ScrollView>
	);
}

// message and footer keep their height, so that the keys stay in place when an error appears.
const styles = StyleSheet.create({
	content: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.xl,
		paddingTop: SPACING.sm,
	},
	prompt: { alignItems: "center", paddingBottom: SPACING.lg },
	message: { minHeight: 56, maxWidth: 320, justifyContent: "center", paddingBottom: SPACING.md },
	messageText: { fontVariant: ["tabular-nums"] },
	footer: { minHeight: TOUCH_TARGET_SIZE },
});
