import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { useShowToast } from "@/components/ui/ToastProvider";
import { useServices } from "@/stores/ServicesContext";

/** Returns a function that copies text to the clipboard and reports the outcome in a toast. */
export function useCopyText(): (text: string) => void {
	const { t } = useTranslation();
	const { clipboard } = useServices().platform;
	const showError = useShowError();
	const showToast = useShowToast();
	return (text) => {
		clipboard.copyText(text).then(() => showToast(t("common.copied")), showError);
	};
}
