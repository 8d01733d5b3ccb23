/* Buttons and form fields. */
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 8px 16px;
  border: 1px solid var(--input-border);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
.button:hover {
  background: var(--surface-muted);
  text-decoration: none;
}
.button:active {
  filter: brightness(0.9);
}
.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.button.primary:hover {
  filter: brightness(0.94);
}
.button.danger {
  border-color: var(--negative);
  color: var(--negative);
}
.button.plain {
  padding-inline: 8px;
  border-color: transparent;
  color: var(--primary);
  font-size: 0.875rem;
}
.button.plain:not(:hover) {
  background: none;
}
form[aria-busy='true'] .button {
  border-color: var(--border);
  background: var(--surface-muted);
  color: var(--text-secondary);
  cursor: progress;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}
.field > label,
legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 8px;
}
input,
select {
  color: inherit;
  font: inherit;
  accent-color: var(--primary);
}
input:where(:not([type='checkbox'], [type='radio'])),
select {
  width: 100%;
  height: 2.75rem;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 8px;
  background: var(--surface);
}
select {
  padding-right: 36px;
  background: var(--surface) url('chevron-down.svg') right 8px center / 24px
    no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}
input:not([type='checkbox'], [type='radio']):focus-visible,
select:focus-visible {
  outline-offset: -1px;
}
input::placeholder {
  color: var(--text-secondary);
}
input[aria-invalid='true'] {
  border-color: var(--negative);
  outline-color: var(--negative);
}
input[type='checkbox'],
input[type='radio'] {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
}
input[type='file'] {
  height: auto;
  padding: 24px;
  border-style: dashed;
  background: var(--background);
  cursor: pointer;
}
input::file-selector-button {
  min-height: 44px;
  margin-right: 16px;
  padding: 0 16px;
  border: 0;
  border-radius: 8px;
  background: var(--primary-tint);
  color: var(--primary);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
.field-error {
  color: var(--negative);
  font-size: 0.875rem;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}
.choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 15rem), 1fr));
  gap: 12px;
}
.choice {
  display: flex;
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  cursor: pointer;
}
.choice input {
  margin-top: 2px;
}
.choice span {
  display: block;
  min-width: 0;
  font-weight: 500;
}
.choice .secondary {
  font-weight: 400;
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-tint);
}

.search {
  display: flex;
  gap: 8px;
  max-width: 26rem;
}
.action-bar {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  border-top: 1px solid var(--border);
  background: var(--background);
}
html:has(.action-bar) {
  scroll-padding-bottom: 8rem;
}

progress {
  width: min(100%, 24rem);
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--surface-muted);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--surface-muted);
}
progress::-webkit-progress-value {
  background: var(--primary);
}
progress::-moz-progress-bar {
  background: var(--primary);
}

/* Fields that apply to only one choice of their form. */
form:has([name='role'][value='admin']:checked) .company-access,
form:not(:has([name='destination_id'] [value='']:checked)) .new-group-name {
  display: none;
}

@media (max-width: 767px) {
  input[type='file'] {
    padding: 12px;
  }
  input::file-selector-button {
    display: block;
    width: 100%;
    margin-bottom: 8px;
  }
  .action-bar .row {
    flex: 1;
    gap: 8px;
  }
  .action-bar .button {
    flex: auto;
    padding-inline: 8px;
  }
  .empty-state .row,
  .empty-state .button {
    width: 100%;
  }
}
