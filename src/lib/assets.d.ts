declare module "*.ttf" {
	const assetId: number;
	export default assetId;
}

declare module "*.html" {
	const assetId: number;
	export default assetId;
}

declare module "*.zip" {
	const assetId: number;
	export default assetId;
}
