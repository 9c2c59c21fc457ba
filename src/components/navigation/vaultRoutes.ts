import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { StackParams } from "./routes";

/** The stack inside the unlocked Vault tab. It shadows the root routes that it reuses, so their screens stay in it. */
export type VaultStackParams = Pick<StackParams, "Capture" | "Document" | "Extraction" | "Review"> & {
	VaultLibraryPicker: undefined;
	VaultList: undefined;
	VaultScan: undefined;
};

export function useVaultNavigation(): NativeStackNavigationProp<VaultStackParams> {
	return useNavigation<NativeStackNavigationProp<VaultStackParams>>();
}
