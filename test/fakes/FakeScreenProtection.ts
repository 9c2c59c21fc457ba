import type { ScreenProtection } from "@/platform/security";

export class FakeScreenProtection implements ScreenProtection {
	isProtected = false;

	async setProtected(isProtected: boolean): Promise<void> {
		await Promise.resolve();
		this.isProtected = isProtected;
	}
}
