import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, type IconButtonProps } from './IconButton.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { SIZES } from './tokens.ts';

interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** With one, the title is centered. */
  leftButton?: IconButtonProps;
  rightButton?: IconButtonProps;
}

/** The header of a screen whose title has two lines or changes with its state. */
export function TitleBar({ title, subtitle, leftButton, rightButton }: TitleBarProps): ReactNode {
  const textProps = { align: leftButton && 'center', numberOfLines: subtitle ? 1 : 2 } as const;
  return (
    <Row gap={8} style={{ minHeight: 52 }}>
      {leftButton && <IconButton {...leftButton} />}
      <Column fillsWidth>
        <Text {...textProps} variant="barTitle" role="heading">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text {...textProps} variant="segment" weight="regular" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {rightButton ? <IconButton {...rightButton} /> : <View style={{ width: SIZES.touchTarget }} />}
    </Row>
  );
}
