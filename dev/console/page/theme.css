@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f1f5f9, #0b1120);
  --well: light-dark(#e2e8f0, #060a14);
  --card: light-dark(#ffffff, #182235);
  --text: light-dark(#0f172a, #f1f5f9);
  --muted: light-dark(#556378, #9fb0c7);
  --line: light-dark(#e2e8f0, #2a3850);
  --outline: light-dark(#c3cddb, #44546f);
  --primary: light-dark(#1e293b, #e2e8f0);
  --on-primary: light-dark(#ffffff, #0f172a);
  --slate: #1e293b;
  --danger: #dc2626;
  --warning: #fbbf24;
}

[data-tone='good'] {
  background: light-dark(#dcfce7, #14432a);
  color: light-dark(#166534, #bbf7d0);
}
[data-tone='quiet'] {
  background: var(--line);
  color: var(--text);
}
[data-tone='calling'] {
  background: light-dark(#fee2e2, #521c1c);
  color: light-dark(#991b1b, #fecaca);
}
[data-tone='done'] {
  background: var(--primary);
  color: var(--on-primary);
}
[data-tone='warning'] {
  background: var(--warning);
  color: var(--slate);
}
[data-tone='urgent'],
[data-tone='refused'] {
  background: #b91c1c;
  color: white;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 Inter,
    sans-serif;
}

h1,
h2,
strong,
th {
  font-weight: 600;
}
ul {
  list-style: none;
}
button,
input,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
code {
  padding: 2px 6px;
  border: 1px solid var(--line);
  border-radius: 6px;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  user-select: all;
}

:focus-visible,
:has(> .covering:focus-visible) {
  outline: 2px solid light-dark(#2563eb, #93c5fd);
  outline-offset: 2px;
}

.muted,
dt {
  color: var(--muted);
  font-size: 13px;
}
.grow {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
