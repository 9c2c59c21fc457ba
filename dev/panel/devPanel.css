.dev-panel {
	display: grid;
	gap: 18px;
	box-sizing: border-box;
	width: 372px;
	max-height: calc(100vh - 32px);
	padding: 22px;
	overflow-y: auto;
	border-radius: 24px;
	background: #f6f6f4;
	color: #0e0e10;
	font:
		14px / 20px Inter_400Regular,
		sans-serif;
	accent-color: #2a44ff;
	h1,
	h2,
	p {
		margin: 0;
	}
	h1 {
		font:
			20px / 28px Inter_600SemiBold,
			sans-serif;
	}
	h2 {
		margin-bottom: 8px;
		font:
			12px / 18px GeistMono_400Regular,
			monospace;
		text-transform: uppercase;
	}
	h2,
	p {
		color: #66666d;
	}
	label {
		display: flex;
		align-items: center;
		justify-content: space-between;
		padding: 5px 0;
		cursor: pointer;
	}
	input {
		width: 18px;
		height: 18px;
		margin: 0;
		outline: revert;
	}
	button {
		padding: 9px 8px;
		border: 1px solid #e2e2de;
		border-radius: 12px;
		background: white;
		color: inherit;
		font:
			13px / 18px Inter_500Medium,
			sans-serif;
		cursor: pointer;
		&:hover {
			border-color: #66666d;
		}
		&:active {
			scale: 0.97;
		}
		&:disabled {
			opacity: 0.5;
		}
	}
	.actions {
		display: flex;
		gap: 8px;
		margin-top: 8px;
		> * {
			flex: 1;
		}
	}
	.primary {
		background: #2a44ff;
		color: white;
	}
	.danger {
		color: #c4281c;
	}
	.photos {
		display: grid;
		grid-template-columns: repeat(5, 1fr);
		gap: 7px;
	}
	.photo {
		aspect-ratio: 3 / 4;
		padding: 0;
		border-radius: 8px;
		background-size: cover;
		&[aria-pressed="true"] {
			box-shadow: 0 0 0 3px #2a44ff;
		}
	}
}
