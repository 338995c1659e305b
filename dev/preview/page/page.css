.preview {
  --navy: #233e55;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 32px;
  place-content: safe center;
  padding: 20px;
  overflow: auto;
  background: #dde3ea;
  color: #242424;
  font: 14px Mulish-Regular;
}

.phone {
  display: flex;
  flex-direction: column;
  width: 390px;
  height: clamp(568px, 100vh - 40px, 800px);
  overflow: hidden;
  border-radius: 24px;
  background: var(--navy);
  box-shadow: 0 8px 32px #233e5540;
}

.phone.small {
  width: 320px;
  height: 568px;
}

.phone iframe {
  flex: 1;
  border: 0;
}

.status-bar {
  display: flex;
  gap: 4px;
  align-items: center;
  justify-content: flex-end;
  height: 40px;
  padding: 0 24px;
}

.small .status-bar {
  height: 20px;
}

.panel {
  width: 480px;
}

.panel h1 {
  margin: 0;
  color: var(--navy);
  font: 24px Mulish-ExtraBold;
}

.panel h2 {
  margin: 0;
  font: 16px Mulish-Bold;
}

.panel p {
  margin: 0;
  color: #595a5c;
}

.panel p[role='alert'] {
  color: #a8141c;
}

.panel section {
  display: grid;
  gap: 6px;
  margin-top: 10px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fff;
}

.panel code {
  padding: 2px 6px;
  border-radius: 4px;
  background: #f5f7fa;
  font-size: 14px;
  user-select: all;
}

.panel button {
  cursor: pointer;
  background: none;
  color: var(--navy);
  font: 14px Mulish-Bold;
}

.row {
  display: flex;
  gap: 6px;
  align-items: center;
}

.row > :first-child {
  flex: 1;
}

.row button {
  padding: 6px 12px;
  border: 1px solid #5d768b;
  border-radius: 16px;
}

.store-codes button {
  width: 54px;
  padding-inline: 0;
}

.row button:hover {
  background: #ebf2ff;
}

.row button:is(:active, [aria-pressed='true']) {
  background: var(--navy);
  color: #fff;
}

.row button:disabled {
  opacity: 0.4;
  pointer-events: none;
}

.toggles {
  display: grid;
  grid-template-columns: 1fr 1fr;
}

.toggles button {
  display: flex;
  gap: 8px;
  padding: 6px 0;
  border: 0;
}

.toggles button::before {
  content: '';
  width: 32px;
  height: 18px;
  border-radius: 9px;
  background: radial-gradient(circle at 9px, #fff 6px, #8a97a3 7px);
}

.toggles button[aria-checked='true']::before {
  background: radial-gradient(circle at 23px, #fff 6px, #168035 7px);
}
