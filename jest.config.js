const { availableParallelism } = require("node:os");

const UNTRANSPILED_PACKAGES =
	"react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|@legendapp|lucide-react-native|@noble|fast-check|pptxgenjs|pure-rand|qr/";
// Metro handles import() itself, so the preset keeps it. Jest's module loader rejects it.
const BABEL_TRANSFORM = [
	"babel-jest",
	{ presets: ["babel-preset-expo"], plugins: ["@babel/plugin-transform-dynamic-import"] },
];

const sharedConfig = {
	roots: ["<rootDir>/src", "<rootDir>/test"],
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" },
	// A global lookup is slow in Jest's VM context, and pixel loops make millions of them.
	sandboxInjectedGlobals: ["Math"],
	transformIgnorePatterns: [
		`/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`,
		"/node_modules/react-native-reanimated/plugin/",
		"/node_modules/@react-native/babel-preset/",
	],
};

module.exports = {
	maxWorkers: Math.min(4, availableParallelism()),
	testTimeout: 300_000,
	// WebAssembly heaps outlive their test file, so a worker restarts when it grows past this size.
	workerIdleMemoryLimit: "1GB",
	projects: [
		{
			...sharedConfig,
			displayName: "logic",
			testMatch: ["**/*.test.ts"],
			transform: { "\\.(tsx?|m?js)$": BABEL_TRANSFORM },
		},
		{
			...sharedConfig,
			displayName: "native",
			testMatch: ["**/*.test.tsx"],
			preset: "jest-expo",
			resolver: "react-native-reanimated/jest/resolver",
			setupFiles: ["<rootDir>/test/setupNative.js"],
			transform: { "\\.mjs$": BABEL_TRANSFORM },
		},
	],
};
