import { screen } from '@testing-library/react-native';

function isControl({ type, props }) {
  return Boolean(props.onClick ?? props.onPress) || type === 'TextInput' || type === 'RCTSwitch';
}

function hasName({ props }) {
  return Boolean(props['aria-label'] ?? props.accessibilityLabel);
}

/** Fails if a mounted control has no accessible name. */
export function expectNamedControls() {
  const unnamedControls = screen.container.queryAll((element) => isControl(element) && !hasName(element));
  expect(unnamedControls.map((element) => element.toJSON())).toEqual([]);
}
