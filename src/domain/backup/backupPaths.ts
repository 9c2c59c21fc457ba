import { AppError } from "@/domain/AppError";

/** An absolute path, a drive letter, a backslash or a ".." segment. */
const ESCAPING_PATH = /^\/|^[a-z]:|\\|(^|\/)\.\.(\/|$)/i;
/** Excludes metadata files, because writing one would commit a directory whose content is incomplete. */
const CONTENT_FILE_NAME = /^(?!metadata)[\w-]+\.\w+$/i;

export function assertInsideRoot(entryName: string): void {
	if (ESCAPING_PATH.test(entryName)) {
		throw new AppError("backupUnsafe", `entryName ${entryName} is outside the archive's root`);
	}
}

export function assertContentPath(path: string, directory: string): void {
	if (!path.startsWith(`${directory}/`) || !CONTENT_FILE_NAME.test(path.slice(directory.length + 1))) {
		throw new AppError("backupUnsafe", `path ${path} is not a content file of directory ${directory}`);
	}
}
