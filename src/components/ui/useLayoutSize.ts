import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

type LayoutSize = { width: number; height: number };

/** Returns a view's size, or null before its first layout, and the onLayout handler that measures it. */
export function useLayoutSize(): [LayoutSize | null, (event: LayoutChangeEvent) => void] {
	const [size, setSize] = useState<LayoutSize | null>(null);
	function handleLayout(event: LayoutChangeEvent): void {
		const { width, height } = event.nativeEvent.layout;
		// A view in a hidden screen reports a width of 0; keeping the last size preserves its children's state.
		if (width > 0) setSize({ width, height });
	}
	return [size, handleLayout];
}
