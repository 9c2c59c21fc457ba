.biometric-prompt {
	position: absolute;
	inset: 0;
	display: grid;
	align-items: end;
	background: #0008;
	section {
		display: grid;
		gap: 12px;
		margin: 12px 12px 32px;
		padding: 24px;
		border-radius: 28px;
		background: #313236;
		color: #f1f1ee;
		font:
			17px / 24px system-ui,
			sans-serif;
		text-align: center;
	}
	button {
		padding: 12px;
		border: 1px solid #9c9ca3;
		border-radius: 24px;
		background: none;
		color: inherit;
		font: inherit;
		cursor: pointer;
	}
}
