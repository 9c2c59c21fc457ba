import { Directory } from "expo-file-system";
import ReactNativeBlobUtil from "react-native-blob-util";
import { excludeDataFromBackup } from "./excludeDataFromBackup";

jest.mock("react-native-blob-util", () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

test("the first launch creates the data directory and excludes its path from iOS backups", async () => {
	await excludeDataFromBackup();
	expect(new Directory("file:///mock/document/data").exists).toBe(true);
	expect(ReactNativeBlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith("/mock/document/data");
});
