import { useQuery } from "@tanstack/react-query";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { ErrorMessage } from "@/components/errors/ErrorMessage";
import { IconBadge } from "@/components/ui/IconBadge";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TopBar } from "@/components/ui/TopBar";
import { indexPassages } from "@/services/search/indexPassages";
import { SPACING } from "@/theme/metrics";
import { AnswerList } from "./AnswerList";

export function QuestionForm({ document, pages }: LoadedDocument): ReactNode {
	const { t } = useTranslation();
	const [input, setInput] = useState("");
	const [question, setQuestion] = useState("");
	const {
		data: index,
		error,
		refetch,
	} = useQuery({
		queryKey: ["passageIndex", document.pagesPath],
		queryFn: ({ signal }) => indexPassages(document, pages, signal),
	});

	function submitQuestion(): void {
		Keyboard.dismiss();
		setQuestion(input.trim());
	}

	function renderContent(): ReactNode {
		if (error) return <ErrorMessage error={error} onRetry={refetch} />;
		if (question === "") {
			const illustration = <IconBadge icon={MessageCircleQuestionMark} tone="primary" size="display" />;
			return <StatusMessage illustration={illustration} title={t("qa.title")} description={t("qa.description")} />;
		}
		if (!index) return <LoadingIndicator />;
		return <AnswerList question={question} answers={index.findAnswers(question)} pages={pages} />;
	}

	return (
		<Screen>
			<TopBar center={document.title} />
			{renderContent()}
			<ScreenFooter>
				<View style={styles.inputRow}>
					<View style={styles.input}>
						<SearchInput
							value={input}
							placeholder={t("qa.placeholder")}
							onChangeText={setInput}
							onSubmitEditing={submitQuestion}
						/>
					</View>
					<RoundButton
						variant="filled"
						icon={ArrowUp}
						label={t("qa.ask")}
						isDisabled={input.trim() === ""}
						onPress={submitQuestion}
					/>
				</View>
			</ScreenFooter>
		</Screen>
	);
}

const styles = StyleSheet.create({
	inputRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	input: { flex: 1 },
});
