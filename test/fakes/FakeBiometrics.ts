import { CancellationError } from "@/lib/cancellation";
import type { Biometrics, BiometricType } from "@/platform/security";

export class FakeBiometrics implements Biometrics {
	enrolledType: BiometricType | null = "fingerprint";
	promptOutcome: "match" | "cancel" | "mismatch" = "match";
	promptCount = 0;
	secret: string | null = null;

	changeEnrolment(): void {
		this.secret = null;
	}

	async getEnrolledType(): Promise<BiometricType | null> {
		return this.enrolledType;
	}

	async writeSecret(secret: string): Promise<void> {
		this.showPrompt();
		this.secret = secret;
	}

	async readSecret(): Promise<string | null> {
		if (this.secret !== null) this.showPrompt();
		return this.secret;
	}

	async deleteSecret(): Promise<void> {
		this.secret = null;
	}

	private showPrompt(): void {
		this.promptCount += 1;
		if (this.promptOutcome === "cancel") throw new CancellationError();
		if (this.promptOutcome === "mismatch") throw new Error("promptOutcome is mismatch");
	}
}
