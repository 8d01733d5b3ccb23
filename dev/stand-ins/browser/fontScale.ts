// react-native-web has no font scale and ignores the props that limit it. This module adds both.
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type TextProps,
  type TextStyle,
} from 'react-native';

type RenderText = (props: TextProps, ref: Ref<HTMLElement>) => ReactNode;

const MIN_FONT_SIZE = 4;

function scaleStyle(props: TextProps, fontScale: number): TextStyle {
  const { allowFontScaling = true, maxFontSizeMultiplier } = props;
  const factor = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity)
    : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    fontSize: fontSize && fontSize * factor,
    lineHeight: lineHeight && lineHeight * factor,
  };
}

/** Does what `adjustsFontSizeToFit` does on a device, for a single line. */
function shrinkToFit(element: HTMLElement, fontSize: number): void {
  const content = document.createRange();
  content.selectNodeContents(element);
  for (let size = fontSize; size >= MIN_FONT_SIZE; size -= 0.5) {
    element.style.fontSize = `${size}px`;
    const availableWidth = element.getBoundingClientRect().width;
    if (content.getBoundingClientRect().width <= availableWidth + 0.02) {
      return;
    }
  }
}

function addFontScaling(component: unknown): void {
  const forwardRefComponent = component as { render: RenderText };
  const renderUnscaled = forwardRefComponent.render;
  forwardRefComponent.render = function ScaledText(props, ref) {
    const style = scaleStyle(props, useWindowDimensions().fontScale);
    const fittedRef = useRef<HTMLElement>(null);
    useLayoutEffect(() => {
      if (fittedRef.current !== null && style.fontSize !== undefined) {
        shrinkToFit(fittedRef.current, style.fontSize);
      }
    });
    return renderUnscaled(
      { ...props, style: [props.style, style] },
      props.adjustsFontSizeToFit ? fittedRef : ref,
    );
  };
}

/** Call it before the first render. Returns the function that sets the font scale. */
export function installFontScale(): (fontScale: number) => void {
  let currentFontScale = 1;
  // This listener runs first, and the later ones receive the same object.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentFontScale;
  });
  addFontScaling(Text);
  addFontScaling(TextInput);
  return fontScale => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
