import { dependencies } from "../../../package.json";
import catalog from "./licenses.json";

test("the output of `npm run licenses` has every dependency that a release contains", () => {
	const unlistedNames = Object.entries(dependencies)
		.filter(([name, version]) => !catalog.components.some((entry) => entry.name === name && entry.version === version))
		.map(([name]) => name);
	expect(unlistedNames).toEqual(["expo-build-properties", "expo-dev-client"]);
});
