/** The directory picker on Android and on iOS, and the iOS print dialog, reject with these codes when dismissed. */
const DISMISSAL_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED", "ERR_PRINT_INCOMPLETE"];

export function ignoreDismissal(error: { code?: string }): null {
	if (error.code && DISMISSAL_CODES.includes(error.code)) return null;
	throw error;
}
