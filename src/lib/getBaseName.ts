/** Returns the last segment of path. */
export function getBaseName(path: string): string {
	return path.slice(path.lastIndexOf("/") + 1);
}
