import type { ReactNode } from "react";
import { RowCard } from "./Card";
import { RadioRow, type RowLabelProps } from "./MenuRow";
import { ModalSheet } from "./ModalSheet";

type OptionSheetProps<Value> = {
	title: string;
	options: readonly (RowLabelProps & { value: Value })[];
	value: Value;
	/** Called after onClose. */
	onChange: (value: Value) => void;
	onClose: () => void;
};

export function OptionSheet<Value>({ title, options, value, onChange, onClose }: OptionSheetProps<Value>): ReactNode {
	return (
		<ModalSheet title={title} onClose={onClose}>
			<RowCard>
				{options.map(({ value: optionValue, ...labelProps }) => (
					<RadioRow
						key={String(optionValue)}
						{...labelProps}
						isSelected={optionValue === value}
						onPress={() => {
							onClose();
							onChange(optionValue);
						}}
					/>
				))}
			</RowCard>
		</ModalSheet>
	);
}
