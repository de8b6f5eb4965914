import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, type IconButtonProps } from './IconButton.tsx';
import { createThemedStyles, useTheme } from './theme.ts';

interface FullScreenPromptProps {
  testID: string;
  exitButton: IconButtonProps;
  children: ReactNode;
}

/** The background and header of a screen that is shown outside the navigator. */
export function FullScreenPrompt({ testID, exitButton, children }: FullScreenPromptProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.prompt, { paddingTop: useSafeAreaInsets().top }]}>
      <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />
      <View style={styles.header}>
        <IconButton {...exitButton} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  prompt: { flex: 1, backgroundColor: colors.background },
  header: { alignItems: 'flex-start', paddingHorizontal: 16, paddingVertical: 8 },
}));
