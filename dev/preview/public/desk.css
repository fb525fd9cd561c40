body {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  margin: 0;
  padding: 16px;
  background: #e8eef7;
  color: #334155;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

iframe {
  position: sticky;
  top: 16px;
  flex: none;
  max-height: calc(100vh - 48px);
  border: 8px solid #0f172a;
  border-radius: 28px;
  background: #f8fafc;
}

aside {
  flex: 0 1 440px;
}

h1 {
  margin: 8px 0 0;
  color: #0f172a;
  font-size: 20px;
}

section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fff;
}

h2,
section p,
output {
  width: 100%;
  margin: 0;
  font-size: 13px;
  overflow-wrap: anywhere;
}

output:empty {
  display: none;
}

label {
  display: flex;
  align-items: center;
  gap: 8px;
}

a,
button,
select {
  padding: 6px 10px;
  border: 1px solid #bfdbfe;
  border-radius: 8px;
  background: #eff6ff;
  color: #004ac6;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}
