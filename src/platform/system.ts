export type LifecycleState = "active" | "inactive" | "background";

export interface Lifecycle {
	getState(): LifecycleState;
	/** Returns a function that removes listener. */
	addListener(listener: (state: LifecycleState) => void): () => void;
	/** The most recently added listener consumes Android's back button. Returns a function that removes listener. */
	addBackButtonListener(listener: () => void): () => void;
	setKeepAwake(isEnabled: boolean): void;
	hideSplashScreen(): void;
}

/** Colours in #RRGGBB notation. */
export type AccentColors = { primary: string; primaryContainer: string; onPrimary: string };

export interface SystemAppearance {
	/** Returns null where the system has no dynamic colour: iOS, and Android before version 12. */
	getAccentColors(scheme: "light" | "dark"): AccentColors | null;
	/** Applies the app's theme to the keyboard, system dialogs and the root view. */
	applyTheme(scheme: "light" | "dark" | "system", backgroundColor: string): void;
}

export type HapticEffect = "selection" | "impact" | "success" | "error";

export interface Haptics {
	playEffect(effect: HapticEffect): void;
}

export interface Clipboard {
	copyText(text: string): Promise<void>;
}

export interface AppInfo {
	version: string;
	/** ISO 639-1 codes, in the user's order of preference. */
	getLanguageCodes(): string[];
}

export interface BundledAssets {
	/** Returns Inter Regular as a TrueType file, for embedding in PDFs. */
	readPdfFont(): Promise<Uint8Array>;
}

export interface WorkerRuntime {
	/**
	 * Runs worklet off the JS thread. worklet and every function that it calls need a "worklet" directive.
	 * Arguments are copied once per object identity, so never pass a buffer again after changing it.
	 */
	runWorklet<Arguments extends unknown[], Result>(
		worklet: (...workletArguments: Arguments) => Result,
		...workletArguments: Arguments
	): Promise<Result>;
}
