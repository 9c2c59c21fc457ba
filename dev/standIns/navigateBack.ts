import { common } from "@/i18n/messages/common";

const BACK_BUTTON_SELECTOR = [common.en, common.vi]
	.flatMap(({ back, close }) => [back, close])
	.map((label) => `button[aria-label="${label}"]`)
	.join();

function findVisibleElement(selector: string): HTMLElement | undefined {
	return [...document.querySelectorAll<HTMLElement>(selector)].find(
		(element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
	);
}

/** React Navigation handles Android's back button only on the phone. This leaves the screen or opens the first tab. */
export function navigateBack(): void {
	(findVisibleElement(BACK_BUTTON_SELECTOR) ?? findVisibleElement('[role="tab"]'))?.click();
}
