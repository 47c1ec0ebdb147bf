:root {
  color-scheme: dark;
  accent-color: #ff7a00;
}
* {
  box-sizing: border-box;
}
body {
  display: flex;
  height: 100vh;
  margin: 0;
  background: #06080c;
  color: #f8fafc;
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}
aside {
  flex: 0 0 280px;
  overflow-y: auto;
  padding: 16px;
  border-right: 1px solid #232a35;
  background: #0e1218;
}
h1 {
  margin: 0;
  color: #ff7a00;
  font-size: 22px;
  font-weight: 800;
}
h2 {
  margin: 20px 0 8px;
  color: #9ca3af;
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
}
p {
  margin: 8px 0;
  color: #9ca3af;
  overflow-wrap: anywhere;
}
strong {
  color: #f8fafc;
}
a {
  color: #7dd3fc;
}
button,
select {
  min-height: 34px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: #1f2937;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
nav {
  display: grid;
  gap: 6px;
}
button.main {
  min-height: 44px;
  margin-top: 12px;
  width: 100%;
  background: #ff7a00;
  color: #0b0f14;
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
main {
  display: flex;
  flex: 1;
  gap: 12px;
  justify-content: safe center;
  padding: 12px;
  overflow: auto;
}
.phone {
  display: flex;
  flex: 0 0 368px;
  flex-direction: column;
  align-items: center;
  gap: 8px;
}
iframe {
  flex: 1;
  width: 100%;
  min-height: 560px;
  max-height: 800px;
  border: 4px solid #232a35;
  border-radius: 28px;
  background: #0b0f14;
}
#mails:empty::before {
  content: 'No mail yet.';
  color: #9ca3af;
}
details {
  margin-bottom: 8px;
  padding: 10px;
  border: 1px solid #232a35;
  border-radius: 12px;
  background: #11161f;
}
summary {
  cursor: pointer;
  overflow-wrap: anywhere;
}
summary small {
  display: block;
  color: #9ca3af;
}
details p {
  white-space: pre-wrap;
}
