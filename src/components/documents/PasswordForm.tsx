import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { logUnexpectedError } from "@/components/errors/useShowError";
import { ActionButton } from "@/components/ui/ActionButton";
import { PasswordInput } from "@/components/ui/PasswordInput";

/** Asks for a PDF's password. If onSubmit rejects, the form shows the error and allows another attempt. */
export function PasswordForm({ onSubmit }: { onSubmit: (password: string) => Promise<void> }): ReactNode {
	const { t } = useTranslation();
	const [password, setPassword] = useState("");
	const attempt = useMutation({ mutationFn: () => onSubmit(password), onError: logUnexpectedError });

	function changePassword(newPassword: string): void {
		setPassword(newPassword);
		if (attempt.isError) attempt.reset();
	}

	function submitPassword(): void {
		if (password !== "" && !attempt.isPending) attempt.mutate();
	}

	return (
		<>
			<PasswordInput
				autoFocus
				label={t("protection.password")}
				value={password}
				errorMessage={attempt.isError ? getErrorMessage(t, attempt.error) : undefined}
				enterKeyHint="go"
				submitBehavior="submit"
				onChangeText={changePassword}
				onSubmitEditing={submitPassword}
			/>
			<ActionButton
				label={t("protection.open")}
				isDisabled={password === ""}
				isLoading={attempt.isPending}
				onPress={submitPassword}
			/>
		</>
	);
}
