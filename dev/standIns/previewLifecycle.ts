import { FakeLifecycle } from "@test/fakes/FakeLifecycle";
import { yieldToEventLoop } from "@/lib/cancellation";
import { navigateBack } from "./navigateBack";

export const previewLifecycle = new FakeLifecycle();
// The first listener has the lowest priority, like React Navigation's on Android.
previewLifecycle.addBackButtonListener(navigateBack);

/** Android moves the app to the background while a system screen, such as a picker, is open. */
export async function runInBackground<Result>(task: () => Promise<Result>): Promise<Result> {
	previewLifecycle.setState("background");
	try {
		return await task();
	} finally {
		await yieldToEventLoop();
		previewLifecycle.setState("active");
	}
}
