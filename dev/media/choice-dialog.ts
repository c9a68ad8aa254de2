interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  cssText: string,
  textContent = '',
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = cssText;
  element.textContent = textContent;
  return element;
}

/** Stands in for a system dialog. Resolves to null when the user presses Escape. */
export function showChoiceDialog<Value extends string>(
  title: string,
  choices: Choice<Value>[],
): Promise<Value | null> {
  const dialog = createElement(
    'dialog',
    'margin:auto;width:290px;padding:0;border:0;border-radius:14px;background:#2c2c2e;' +
      'color:#fff;font:16px system-ui;text-align:center;box-shadow:0 0 0 100vmax #0009',
  );
  dialog.append(createElement('p', 'margin:0;padding:18px;font-weight:600', title));
  for (const { value, label, detail } of choices) {
    const button = createElement(
      'button',
      'display:block;width:100%;padding:13px;border:0;border-top:1px solid #48484a;' +
        'background:none;color:#64b5ff;font:inherit;cursor:pointer;outline-offset:-4px',
      label,
    );
    if (detail) button.append(createElement('div', 'color:#c7c7cc;font-size:12px', detail));
    button.onclick = () => dialog.close(value);
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(choices.find(({ value }) => value === dialog.returnValue)?.value ?? null);
    };
  });
}
