import { PortalProvider } from "@gorhom/portal";
import { createContext, type Dispatch, type ReactNode, type SetStateAction, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useRequiredContext } from "@/lib/useRequiredContext";

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
	const setSheetCount = useRequiredContext(SheetCountContext, "SheetCountContext");
	useEffect(() => {
		setSheetCount((count) => count + 1);
		return () => setSheetCount((count) => count - 1);
	}, [setSheetCount]);
}

/** Renders open sheets above children. Android has no modal view flag, so it also hides children from TalkBack. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
	const [sheetCount, setSheetCount] = useState(0);
	return (
		<SheetCountContext value={setSheetCount}>
			<PortalProvider>
				<View
					collapsable={false}
					importantForAccessibility={sheetCount > 0 ? "no-hide-descendants" : "auto"}
					style={styles.screens}
				>
					{children}
				</View>
			</PortalProvider>
		</SheetCountContext>
	);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
