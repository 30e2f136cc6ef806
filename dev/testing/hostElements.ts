import { screen } from '@testing-library/react-native';
import { StyleSheet, type TextStyle } from 'react-native';

type Element = ReturnType<typeof screen.getByText>;

function isHostElement(element: Element): boolean {
  return typeof element.type === 'string';
}

/** Returns the rendered native views that match `predicate`. */
export function findHostElements(predicate: (element: Element) => boolean): Element[] {
  return screen.root.findAll((element: Element) => isHostElement(element) && predicate(element));
}

/** Returns the native views that contain `element`, from the innermost outwards. */
export function listHostAncestors({ parent }: Element): Element[] {
  if (!parent) return [];
  return [...(isHostElement(parent) ? [parent] : []), ...listHostAncestors(parent)];
}

export function getStyle(element: Element): TextStyle {
  return StyleSheet.flatten(element.props.style) ?? {};
}
