import { fireEvent, screen } from '@testing-library/react-native';
import { doubleTapControl, pickDate, pressControl, pressControls } from '../../test/app-driver.tsx';
import { renderPrimitive } from '../../test/render-primitive.tsx';
import { Button } from './Button.tsx';
import { DateField } from './DateField.tsx';
import { Keypad } from './Keypad.tsx';
import { Screen } from './Screen.tsx';
import { Text } from './Text.tsx';

describe('Button', () => {
  it('acts once on a double tap', async () => {
    const onPress = jest.fn();
    await renderPrimitive(<Button label="Confirm" onPress={onPress} />);

    await doubleTapControl('Confirm');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('acts again on a later tap', async () => {
    const onPress = jest.fn();
    await renderPrimitive(<Button label="Confirm" onPress={onPress} />);

    await pressControls('Confirm', 'Confirm');

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});

describe('Keypad', () => {
  it('enters a digit twice on a double tap', async () => {
    const onKeyPress = jest.fn();
    await renderPrimitive(<Keypad onKeyPress={onKeyPress} />);

    await doubleTapControl('0');

    expect(onKeyPress.mock.calls).toEqual([['0'], ['0']]);
  });

  it('plays haptic feedback for a key', async () => {
    const { services } = await renderPrimitive(<Keypad onKeyPress={jest.fn()} />);

    await pressControl('5');

    expect(services.haptics.playFeedback.mock.calls).toEqual([['key']]);
  });

  it('follows a change of the phone’s language when the app returns to the foreground', async () => {
    const languageTags = ['en-US'];
    const device = await renderPrimitive(<Keypad onKeyPress={jest.fn()} />, { languageTags });

    languageTags.unshift('es-SV');
    device.setAppState('active');

    expect(await screen.findByLabelText('Borrar')).toBeOnTheScreen();
  });
});

describe('DateField', () => {
  it('reports the date that is selected in the phone’s calendar', async () => {
    const onChange = jest.fn();
    await renderPrimitive(<DateField label="First day" date="2024-06-01" onChange={onChange} />);

    await pickDate('First day', '2024-05-20');

    expect(onChange.mock.calls).toEqual([['2024-05-20']]);
  });

  it('has its date in its accessible name', async () => {
    await renderPrimitive(<DateField label="First day" date="2024-06-01" onChange={jest.fn()} />);

    expect(screen.getByRole('button')).toHaveAccessibleName('First day, Jun 1, 2024');
  });
});

describe('Screen', () => {
  function getScrollView() {
    return screen.container.queryAll(({ type }) => type === 'RCTScrollView')[0];
  }

  function getFooter() {
    return screen.container.queryAll(({ type }) => type === 'RCTScrollView')[1];
  }

  /** Reports the layout of a screen that is 500 points high. */
  async function renderScreen({ footerHeight, contentHeight }) {
    await renderPrimitive(<Screen footer={<Text>Footer</Text>}>{null}</Screen>);
    await fireEvent.layout(screen.root, { height: 500 });
    await fireEvent.layout(getFooter(), { height: footerHeight });
    await fireEvent.layout(getScrollView(), { height: 500 - footerHeight });
    await fireEvent(getScrollView(), 'contentSizeChange', 320, contentHeight);
  }

  it('shows no scroll hint if the content fits', async () => {
    await renderScreen({ footerHeight: 300, contentHeight: 200 });

    expect(screen.queryByTestId('scroll-hint')).toBeNull();
  });

  it('shows a scroll hint if the footer hides content', async () => {
    await renderScreen({ footerHeight: 300, contentHeight: 260 });

    expect(screen.getByTestId('scroll-hint')).toBeOnTheScreen();
  });

  it('removes the scroll hint at the end of the content', async () => {
    await renderScreen({ footerHeight: 300, contentHeight: 260 });

    await fireEvent.scroll(getScrollView(), { nativeEvent: { contentOffset: { y: 60 } } });

    expect(screen.queryByTestId('scroll-hint')).toBeNull();
  });

  it('limits the footer’s height to leave 120 points for the content', async () => {
    await renderScreen({ footerHeight: 400, contentHeight: 260 });

    expect(getFooter()).toHaveStyle({ maxHeight: 380 });
  });

  it('keeps the footer mounted when it reaches its maximum height', async () => {
    await renderScreen({ footerHeight: 300, contentHeight: 260 });
    const footerText = screen.getByText('Footer');

    await fireEvent.layout(getFooter(), { height: 400 });

    expect(footerText).toBeOnTheScreen();
  });
});
