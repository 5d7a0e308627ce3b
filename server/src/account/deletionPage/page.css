:root {
  --primary: #17663a;
  --header: #0e4226;
  --background: #f1f3ef;
  --surface: #ffffff;
  --text: #1a1f1b;
  --outline: #6b756d;
  --error: #a01b14;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  background: var(--header);
  color: var(--surface);
  font-size: 1.3rem;
  font-weight: 700;
}

header p,
main {
  max-width: 36rem;
  margin: auto;
  padding: 16px;
}

main,
.card,
ul {
  display: grid;
  gap: 16px;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.4;
}

h2 {
  color: var(--primary);
  font-size: 1.125rem;
}

ul {
  gap: 8px;
  padding-left: 20px;
}

.card {
  gap: 12px;
  padding: 16px;
  border-radius: 12px;
  background: var(--surface);
}

.address,
label,
button,
#error {
  font-weight: 700;
}

label {
  margin-bottom: -8px;
}

input,
button,
a {
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border: 0;
  border-radius: 8px;
  font-family: inherit;
  font-size: inherit;
  line-height: inherit;
}

input {
  border: 1px solid var(--outline);
  background: var(--background);
  color: inherit;
}

input[aria-invalid] {
  border: 2px solid var(--error);
}

#code {
  font-size: 1.5rem;
  letter-spacing: 0.3em;
  text-align: center;
}

#error {
  color: var(--error);
}

button {
  background: var(--primary);
  color: var(--surface);
  cursor: pointer;
}

button.destructive {
  background: var(--error);
}

a {
  color: var(--primary);
  text-align: center;
}

button:active,
a:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

nav {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}

nav h2 {
  grid-column: 1 / -1;
}

nav a {
  padding-inline: 4px;
  background: var(--surface);
  text-decoration: none;
}

nav a[aria-current='true'] {
  background: var(--primary);
  color: var(--surface);
  font-weight: 700;
}
