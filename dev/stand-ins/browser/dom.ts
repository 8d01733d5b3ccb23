export const PANEL_STYLE =
  'font: 14px system-ui, sans-serif; color: #f4f4f5; background: #27272a; border: 0; border-radius: 8px;';

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}
