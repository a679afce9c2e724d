:root {
  --brand: #1f2937;
  --border: #d1d5db;
  --secondary: #5b6472;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #f4f6f9;
  color: #1f2937;
  font:
    16px/1.45 system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px 20px;
  background: var(--brand);
  color: #fff;
}
header a {
  color: inherit;
}
header h1 {
  margin: 0 auto 0 0;
  font-size: 20px;
}
header small {
  display: block;
  font-size: 14px;
  font-weight: 400;
}
main {
  max-width: 960px;
  margin: 0 auto;
  padding: 20px 16px;
}
main.narrow {
  max-width: 440px;
}
h2 {
  margin: 20px 0 10px;
  font-size: 18px;
}
.card h2 {
  margin-top: 0;
}
.seal {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border: 3px double;
  border-radius: 50%;
  font:
    700 22px Georgia,
    serif;
}
.card {
  margin-bottom: 10px;
  padding: 16px;
  border: 1px solid #e5e7eb;
  border-radius: 10px;
  background: #fff;
}
.secondary {
  color: var(--secondary);
  font-size: 14px;
}
.text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.error {
  padding: 12px;
  border-radius: 8px;
  background: #fff5f5;
  color: #c62828;
}
.badge {
  float: right;
  padding: 2px 10px;
  border-radius: 12px;
  background: #eff6ff;
  color: #1d4ed8;
  font-size: 14px;
  font-weight: 600;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
  margin-top: 10px;
}
.row label {
  flex: 1 1 160px;
  margin: 0;
}
label {
  display: block;
  margin-bottom: 12px;
  font-size: 14px;
  font-weight: 600;
}
input,
select,
textarea,
button {
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font:
    16px system-ui,
    sans-serif;
}
input,
select,
textarea {
  display: block;
  width: 100%;
  margin-top: 4px;
}
button {
  cursor: pointer;
  font-weight: 600;
}
button.primary {
  border-color: var(--brand);
  background: var(--brand);
  color: #fff;
}
button.wide {
  width: 100%;
  margin-top: 8px;
}
summary {
  cursor: pointer;
}
iframe {
  width: 100%;
  height: 480px;
  margin-top: 12px;
  border: 0;
}
