:root {
  color-scheme: only light;
}
body {
  margin: 0;
  background: #f2f2f7;
  color: #11224e;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
#scroller {
  position: absolute;
  inset: 0;
  overflow: auto scroll;
  touch-action: pan-x pan-y;
}
#scroller .pdfViewer {
  box-sizing: border-box;
  width: fit-content;
  min-width: 100%;
  padding: 8px 8px 64px;
}
#scroller .page {
  margin: 0 auto 8px;
  box-shadow: 0 1px 4px #11224e33;
}
.notice {
  position: absolute;
  inset: 0;
  display: none;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 24px;
  background: #f2f2f7;
  text-align: center;
}
.notice h1 {
  margin: 0;
  font-size: 17px;
}
.notice p {
  margin: 0;
  color: #565e6c;
}
button {
  min-width: 48px;
  height: 48px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
  touch-action: manipulation;
}
button:active,
button:disabled {
  opacity: 0.45;
}
#retry {
  padding: 0 24px;
  border-radius: 12px;
  background: #f87b1b;
}
#tools {
  position: fixed;
  right: 16px;
  bottom: 12px;
  display: none;
  align-items: center;
  border-radius: 24px;
  background: #11224e;
  color: #fff;
}
#tools button {
  font-size: 22px;
}
#position {
  padding: 0 4px 0 18px;
  font-size: 13px;
  font-variant-numeric: tabular-nums;
}
[data-state='loading'] #loading,
[data-state='failed'] #failed,
[data-state='ready'] #tools {
  display: flex;
}
.spinner {
  width: 28px;
  height: 28px;
  border: 3px solid #dd640833;
  border-top-color: #dd6408;
  border-radius: 50%;
  animation: spin 0.9s linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
