main {
  overflow-wrap: anywhere;
}

dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 4px 16px;
  padding: 12px;
  border-radius: 12px;
  background: #f4f6fb;
  text-align: left;
}

dd {
  color: var(--heading);
  text-align: right;
}

form {
  display: grid;
  gap: 16px;
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
  text-align: left;
}

.field label {
  color: var(--heading);
  font-weight: 800;
}

.field input {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid #7c8ba1;
  border-radius: 12px;
  background: #f8fafc;
  color: var(--heading);
  font: inherit;
  font-size: 1rem;
}

.field input[aria-invalid='true'] {
  border-color: var(--danger);
}

.field [role='alert'] {
  color: var(--danger);
}

.field p:empty {
  display: none;
}

form button {
  min-height: 48px;
  border-radius: 12px;
  background: var(--brand) var(--gradient);
  font: inherit;
  font-weight: 800;
}
