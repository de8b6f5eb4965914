import { screen } from '@testing-library/react-native';

function listElements() {
  return screen.container.queryAll(() => true);
}

function getText(element) {
  return element.children.map((child) => (typeof child === 'string' ? child : getText(child))).join('');
}

/**
 * Runs `action` and returns the native elements that it rendered, on every mounted screen: their count, their texts and
 * the names of the controls among them. React gives an element a new props object exactly when it renders it.
 */
export async function recordRenders(action) {
  const previousProps = new Map(listElements().map((element) => [element, element.props]));
  await action();
  const elements = listElements().filter((element) => previousProps.get(element) !== element.props);
  return {
    elementCount: elements.length,
    texts: elements.filter(({ type, parent }) => type === 'Text' && parent.type !== 'Text').map(getText),
    controls: elements
      .filter(({ props }) => props.onClick ?? props.onChangeText)
      .map(({ props }) => props.accessibilityLabel ?? props['aria-label']),
  };
}
