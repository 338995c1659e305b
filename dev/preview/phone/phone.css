/* The app's fields show their focus with their own border. */
input,
textarea {
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

.carton {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  background: linear-gradient(135deg, #8a6b45, #b08d5e);
}

.carton.torch-on {
  filter: brightness(1.25);
}

.carton-label {
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  width: 63%;
  height: 48%;
  margin: 0;
  padding: 10px 14px 5px;
  background: #fff;
  font: 11px monospace;
  text-align: center;
}

.carton-label img {
  flex: 1;
  width: 100%;
  min-height: 0;
  margin-bottom: 2px;
  object-fit: cover;
  object-position: top;
}

.carton-label.qr img {
  object-fit: contain;
}

.document-frame {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

.date-picker {
  padding: 16px;
  border: 0;
  border-radius: 12px;
}

.date-picker::backdrop {
  background: #0008;
}

.date-picker form {
  display: flex;
  gap: 12px;
}

.date-picker :is(input, button) {
  padding: 12px;
  font: 16px Mulish-Regular;
}
