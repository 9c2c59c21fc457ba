import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SelectionMark } from "@/components/tools/SelectionMark";
import { Touchable } from "@/components/ui/Touchable";
import { TOUCH_TARGET_SIZE } from "@/theme/metrics";

type CheckboxProps = { label: string; isChecked: boolean; onPress: () => void };

export function Checkbox({ label, isChecked, onPress }: CheckboxProps): ReactNode {
	return (
		<Touchable
			role="checkbox"
			aria-label={label}
			aria-checked={isChecked}
			onPress={onPress}
			pressedScale={0.92}
			style={styles.target}
		>
			<SelectionMark isSelected={isChecked} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: "center", justifyContent: "center" },
});
