import type { Lifecycle, LifecycleState } from "@/platform/system";

export class FakeLifecycle implements Lifecycle {
	isKeptAwake = false;
	isSplashScreenVisible = true;
	private state: LifecycleState = "active";
	private readonly listeners = new Set<(state: LifecycleState) => void>();
	private readonly backButtonListeners = new Set<() => void>();

	getState = (): LifecycleState => this.state;

	addListener = (listener: (state: LifecycleState) => void): (() => void) => {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	};

	addBackButtonListener(listener: () => void): () => void {
		this.backButtonListeners.add(listener);
		return () => this.backButtonListeners.delete(listener);
	}

	setKeepAwake(isEnabled: boolean): void {
		this.isKeptAwake = isEnabled;
	}

	hideSplashScreen(): void {
		this.isSplashScreenVisible = false;
	}

	setState(state: LifecycleState): void {
		this.state = state;
		for (const listener of [...this.listeners]) listener(state);
	}

	pressBackButton(): void {
		[...this.backButtonListeners].at(-1)?.();
	}
}
