import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ToneName } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import { IconBadge } from "./IconBadge";
import { type IconComponent, ThemedIcon } from "./ThemedIcon";
import { ToggleIndicator } from "./ToggleIndicator";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

const ROW_PRESSED_SCALE = 0.985;

export type RowLabelProps = { label: string; description?: string; icon?: IconComponent; tone?: ToneName };

function RowLabel({ label, description, icon, tone }: RowLabelProps): ReactNode {
	return (
		<>
			{icon && <IconBadge icon={icon} tone={tone} />}
			<View style={styles.text}>
				<Typography variant="rowTitle" color={tone === "error" ? "error" : "textPrimary"}>
					{label}
				</Typography>
				{description !== undefined && (
					<Typography variant="caption" color="textSecondary">
						{description}
					</Typography>
				)}
			</View>
		</>
	);
}

/** A row that is not pressable. children appear at the trailing edge. */
export function StaticRow({ children, ...labelProps }: RowLabelProps & { children?: ReactNode }): ReactNode {
	return (
		<View style={styles.row}>
			<RowLabel {...labelProps} />
			{children}
		</View>
	);
}

type MenuRowProps = RowLabelProps & { onPress: () => void; value?: string; hasChevron?: boolean; isDisabled?: boolean };

export function MenuRow({ onPress, value, hasChevron = false, isDisabled, ...labelProps }: MenuRowProps): ReactNode {
	return (
		<Touchable onPress={onPress} disabled={isDisabled} pressedScale={ROW_PRESSED_SCALE} style={styles.row}>
			<RowLabel {...labelProps} />
			{value !== undefined && (
				<Typography color="textSecondary" style={styles.value}>
					{value}
				</Typography>
			)}
			{hasChevron && <ThemedIcon icon={ChevronRight} color="textSecondary" />}
		</Touchable>
	);
}

type ToggleRowProps = RowLabelProps & { isOn: boolean; onChange: (isOn: boolean) => void; isDisabled?: boolean };

export function ToggleRow({ isOn, onChange, isDisabled, ...labelProps }: ToggleRowProps): ReactNode {
	return (
		<Touchable
			role="switch"
			aria-checked={isOn}
			onPress={() => onChange(!isOn)}
			disabled={isDisabled}
			pressedScale={ROW_PRESSED_SCALE}
			style={styles.row}
		>
			<RowLabel {...labelProps} />
			<ToggleIndicator isOn={isOn} />
		</Touchable>
	);
}

type RadioRowProps = RowLabelProps & { isSelected: boolean; onPress: () => void };

export function RadioRow({ isSelected, onPress, ...labelProps }: RadioRowProps): ReactNode {
	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			onPress={onPress}
			pressedScale={ROW_PRESSED_SCALE}
			style={styles.row}
		>
			<RowLabel {...labelProps} />
			{isSelected && <ThemedIcon icon={Check} color="primary" />}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: {
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
	},
	text: { flex: 1 },
	value: { maxWidth: "40%", textAlign: "right" },
});
