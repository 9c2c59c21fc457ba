import { zodResolver } from "@hookform/resolvers/zod";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useController, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { Banner } from "@/components/ui/Banner";
import { IconBadge } from "@/components/ui/IconBadge";
import { PasswordInput } from "@/components/ui/PasswordInput";
import { Typography } from "@/components/ui/Typography";
import { copyWithPassword } from "@/services/tools/documentEdits";
import { useServices } from "@/stores/ServicesContext";
import { SPACING } from "@/theme/metrics";
import { OptionsContent } from "../components/OptionsContent";
import { ToolForm } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

const passwordFormSchema = z
	.object({ password: z.string().min(1), confirmation: z.string() })
	.refine(({ password, confirmation }) => password.normalize() === confirmation.normalize(), {
		path: ["confirmation"],
	});

function PasswordOptions({ tool, document }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const { control } = useForm({
		resolver: zodResolver(passwordFormSchema),
		defaultValues: { password: "", confirmation: "" },
	});
	const { isValid } = useFormState({ control });
	const { field: password } = useController({ control, name: "password" });
	const { field: confirmation, fieldState } = useController({ control, name: "confirmation" });
	const isConfirmationComplete = fieldState.isTouched || confirmation.value.length >= password.value.length;
	const hasMismatch = !isValid && confirmation.value !== "" && isConfirmationComplete;
	const title = formatResultTitle(t, "protectTools.password.documentTitle", { title: document.title });
	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			isValid={isValid}
			runTool={(context) =>
				copyWithPassword(services, { documentId: document.id, title, password: password.value }, context)
			}
			result={{ heading: { key: "protectTools.password.done" }, deletableOriginalId: document.id }}
		>
			<OptionsContent>
				<View style={styles.heading}>
					<IconBadge icon={Lock} tone="primary" size="large" />
					<Typography color="textSecondary" style={styles.description}>
						{t("protectTools.password.description")}
					</Typography>
				</View>
				<PasswordInput
					label={t("protectTools.password.newPassword")}
					value={password.value}
					onChangeText={password.onChange}
				/>
				<PasswordInput
					label={t("protectTools.password.confirmation")}
					value={confirmation.value}
					errorMessage={hasMismatch ? t("protectTools.password.mismatch") : undefined}
					onChangeText={confirmation.onChange}
					onBlur={confirmation.onBlur}
				/>
				<Banner tone="warning" message={t("protectTools.password.warning")} />
			</OptionsContent>
		</ToolForm>
	);
}

const styles = StyleSheet.create({
	heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
	description: { flex: 1 },
});

export const passwordTool: ToolDefinition = {
	id: "password",
	messageKey: "protectTools.password",
	icon: Lock,
	group: "protect",
	position: 1,
	kind: "options",
	Options: PasswordOptions,
};
